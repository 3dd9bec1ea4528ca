import { readdirSync, readFileSync } from "node:fs";
import { dirname, join, relative } from "node:path";
import { expect, test } from "vitest";

const root = join(import.meta.dirname, "../../..");

/** Each source file under a folder, with what it imports: a path from the root, or a package. */
function importsUnder(folder) {
  return readdirSync(join(root, folder), { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|(^|\/)testing[/.]/.test(file))
    .flatMap((file) => {
      const from = join(folder, file);
      return [
        ...readFileSync(join(root, from), "utf8").matchAll(/(?:from|import)\s*\(?"([^"]+)"/g),
      ].map(([, target]) => ({
        from,
        to: target.startsWith(".") ? relative(root, join(root, dirname(from), target)) : target,
      }));
    });
}

const SERVER = "apps/api/src/";
const serverImports = importsUnder(SERVER)
  .filter(({ to }) => to.startsWith(SERVER))
  .map(({ from, to }) => ({ from: from.slice(SERVER.length), to: to.slice(SERVER.length) }));

test("the server's layers import only downwards", () => {
  const layers = ["platform", "outside", "features", "flows"];
  const height = (path) => layers.indexOf(path.split("/")[0]) + 1 || layers.length + 1;
  expect(serverImports.length).toBeGreaterThan(500);
  expect(
    serverImports.filter(({ from, to }) => height(to) > height(from) || to.startsWith("testing/")),
  ).toEqual([]);
});

const betweenFeatures = serverImports
  .filter(({ from, to }) => from.startsWith("features/") && to.startsWith("features/"))
  .map((edge) => ({ ...edge, user: edge.from.split("/")[1], used: edge.to.split("/")[1] }))
  .filter(({ user, used }) => user !== used);

test("a feature reaches another only through its service, its tables or the sign-in guard", () => {
  expect(
    betweenFeatures.filter(({ to }) => !/\/(service|tables)$|^features\/account\/guard$/.test(to)),
  ).toEqual([]);
});

test("no features depend on each other in a circle", () => {
  let edges = betweenFeatures.map(({ user, used }) => [user, used]);
  // Peeling off features that use no other leaves only circles.
  for (let before = -1; before !== edges.length; ) {
    before = edges.length;
    edges = edges.filter(([, used]) => edges.some(([user]) => user === used));
  }
  expect([...new Set(edges.map(String))]).toEqual([]);
});

test("packages import no app, and rules import nothing at all", () => {
  const packageImports = readdirSync(join(root, "packages")).flatMap((name) =>
    importsUnder(`packages/${name}/src`),
  );
  expect(
    packageImports.filter(({ to }) => /^apps\/|^@car-auction\/(api|mobile|backoffice)/.test(to)),
  ).toEqual([]);
  expect(
    importsUnder("packages/rules/src").filter(({ to }) => !to.startsWith("packages/rules/")),
  ).toEqual([]);
});
