import { statfsSync } from "node:fs";
import { expect, test, vi } from "vitest";
import { startTestServer } from "../testing/server";
import { fillDisk } from "../testing/trials/full-disk";

// Only root can mount a small disk: the `disk` benchmark runs this trial on a real one.
vi.mock("node:fs", async (importOriginal) => {
  const fs = await importOriginal<typeof import("node:fs")>();
  return { ...fs, statfsSync: vi.fn(fs.statfsSync) };
});

test("a filling disk stops files and imports, then writes, and leaves nothing half-written", async ({
  onTestFinished,
}) => {
  const server = await startTestServer({ embedded: true });
  onTestFinished(() => server.stop());
  const leaveFree = async (bavail: number) => {
    vi.mocked(statfsSync).mockReturnValue({ bavail, bsize: 1 });
  };
  expect(await fillDisk(server, leaveFree)).toEqual([]);
});
