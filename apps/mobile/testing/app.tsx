import { renderRouter, screen } from "expo-router/testing-library";
import { api } from "@/lib/api";
import { beginSession } from "@/lib/session";

export const SOON = { timeout: 30_000, interval: 200 };

/** Signs in through the API, as the app would have on an earlier run. */
export async function signIn(email: string) {
  await api.account.requestCode.call({ email });
  const session = await api.account.verifyCode.call({ email, code: "000000" });
  await beginSession(session);
  if (!session.user.name) {
    await beginSession({
      ...session,
      user: await api.account.update.call({ name: "Test Buyer", phone: "555123456" }),
    });
  }
}

// The real server answers when it likes, outside any act().
const logError = console.error;
console.error = (message, ...rest) =>
  String(message).includes("not wrapped in act") || logError(message, ...rest);

export function openApp(initialUrl = "/") {
  // renderRouter turns on fake timers, under which no real request would finish.
  const fakeTimers = jest.spyOn(jest, "useFakeTimers").mockReturnValue(jest);
  renderRouter("./app", { initialUrl });
  fakeTimers.mockRestore();
  jest.useRealTimers();
  return screen;
}

/** Anything that takes a tap or text but tells a screen reader too little. */
export function unlabelledControls(app) {
  return app.root
    .findAll(
      ({ type, props }) =>
        typeof type === "string" && (type === "TextInput" || Boolean(props.onClick)),
    )
    .filter(({ type, props }) => {
      const hasRole = type === "TextInput" || props.role || props.accessibilityRole;
      return !hasRole || !(props["aria-label"] || props.accessibilityLabel);
    })
    .map(({ type, props }) => `${type} ${Object.keys(props)}`);
}
