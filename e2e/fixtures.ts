import { toUser } from "@car-auction/api/features/account/service";
import { startTestServer, type TestServer, type TestUser } from "@car-auction/api/testing/server";
import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from "@playwright/test";

type Open = (
  user: TestUser | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;
type ServerOptions = Parameters<typeof startTestServer>[0];

const DESKTOP = { viewport: { width: 1280, height: 900 } };

async function signIn(context: BrowserContext, url: string, user: TestUser, cookie: string) {
  await context.addCookies([
    {
      name: cookie,
      value: user.token,
      domain: new URL(url).hostname,
      path: "/api",
      httpOnly: true,
    },
  ]);
  const { api: _api, headers: _headers, token: _token, ...row } = user;
  // Once only, so that a reload after signing out stays signed out.
  await context.addInitScript(
    (profile) => {
      if (location.protocol !== "http:" || localStorage.getItem("seeded")) return;
      localStorage.setItem("seeded", "yes");
      localStorage.setItem("user", profile);
    },
    JSON.stringify(toUser(row)),
  );
}

/**
 * `server` is the real server, shared by a worker's tests: make fresh buyers and lots in each.
 * A test fails if a page throws or asks any other host for anything.
 */
export const test = base.extend<
  { open: (office: boolean) => Open; openApp: Open; openOffice: Open },
  { serverOptions: ServerOptions; server: TestServer }
>({
  serverOptions: [{}, { option: true, scope: "worker" }],
  server: [
    async ({ serverOptions }, use) => {
      const server = await startTestServer(serverOptions);
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  open: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use((office) => async (user, path = "/", options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        ...(office && DESKTOP),
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (error) => faults.push(error.error().stack ?? error.error().message));
      await context.route(
        (url) => url.protocol.startsWith("http") && url.hostname !== "127.0.0.1",
        (route) => {
          faults.push(`Request left loopback: ${route.request().url()}`);
          return route.abort();
        },
      );
      if (user) await signIn(context, server.url, user, office ? "staff_session" : "buyer_session");
      const page = await context.newPage();
      await page.goto(office ? `/staff${path}` : path);
      return page;
    });
    for (const context of contexts) await context.close();
    server.clock.set(new Date());
    expect(faults).toEqual([]);
  },
  openApp: ({ open }, use) => use(open(false)),
  openOffice: ({ open }, use) => use(open(true)),
});

export { expect };

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
