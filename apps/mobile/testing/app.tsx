import { renderRouter, screen } from "expo-router/testing-library";
import { api } from "@/lib/api";
import { beginSession } from "@/lib/session";

export const SOON = { timeout: 10_000 };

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

export function openApp(initialUrl = "/") {
  // renderRouter turns on fake timers, under which no real request would finish.
  const fakeTimers = jest.spyOn(jest, "useFakeTimers").mockReturnValue(jest);
  renderRouter("./app", { initialUrl });
  fakeTimers.mockRestore();
  jest.useRealTimers();
  return screen;
}
