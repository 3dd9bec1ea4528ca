import { once } from "node:events";
import { createServer, request } from "node:http";
import { text } from "node:stream/consumers";
import { addLot } from "@car-auction/api/testing/lots";
import { expect, shown, test } from "./fixtures";

/** Stands before the server. It can go down, or give the first script a new name, as a release does. */
async function startFront(serverUrl) {
  const state = { isDown: false, release: "" };
  const front = createServer((incoming, outgoing) => {
    if (state.isDown) return incoming.destroy();
    const { method, headers, url } = incoming;
    const address = serverUrl + url.replace("-next.js", ".js");
    const forwarded = request(address, { method, headers }, async (answer) => {
      if (!answer.headers["content-type"]?.includes("text/html"))
        return answer.pipe(outgoing.writeHead(answer.statusCode, answer.headers));
      const html = (await text(answer)).replace('.js" defer', `${state.release}.js" defer`);
      outgoing
        .writeHead(200, { "content-type": "text/html", "cache-control": "no-cache" })
        .end(html);
    });
    incoming.pipe(forwarded);
    outgoing.on("close", () => forwarded.on("error", () => {}).destroy());
  });
  await once(front.listen(0, "127.0.0.1"), "listening");
  const stop = () => front.close().closeAllConnections();
  return Object.assign(state, { url: `http://127.0.0.1:${front.address().port}`, stop });
}

const keptPaths = (page) =>
  page.evaluate(async () =>
    (await (await caches.open("website")).keys()).map(({ url }) => new URL(url).pathname),
  );
const firstScript = (page) => page.locator("body > script").getAttribute("src");

test("the website opens from cold without its server, keeps no data, and takes up a release", async ({
  server,
  openApp,
}) => {
  const lot = await addLot(server.ctx);
  const front = await startFront(server.url);
  try {
    const page = await openApp(await server.buyer(), `/lots/${lot.id}`, {
      baseURL: front.url,
      serviceWorkers: "allow",
    });
    await expect(shown(page, "2021 Toyota Camry")).toBeVisible();
    await expect.poll(() => keptPaths(page)).toContain("/");
    await expect
      .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
      .toContain(lot.id);
    const earlier = await firstScript(page);

    front.release = "-next";
    await page.reload();
    const next = await firstScript(page);
    expect(next).toMatch(/-next\.js$/);
    await expect.poll(() => keptPaths(page)).not.toContain(earlier);
    const others = (await keptPaths(page)).filter((path) => !/^\/(_expo|assets)\//.test(path));
    expect(others).toEqual(["/"]);

    front.isDown = true;
    await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");
    await page.reload();
    await expect(shown(page, "2021 Toyota Camry")).toBeVisible();
    expect(await firstScript(page)).toBe(next);
    await expect(page.goto("/staff")).rejects.toThrow();
  } finally {
    front.stop();
  }
});

test("a screen whose file did not arrive offers a retry", async ({ server, openApp }) => {
  const page = await openApp(await server.buyer(), "/");
  await page.route("**/later-parts-*", (route) => route.abort(), { times: 1 });
  await page.goto("/wallet");
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(shown(page, "Top up")).toBeVisible();
});
