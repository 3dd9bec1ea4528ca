import { expect, test } from "vitest";
import { crashEmbedded } from "../testing/trials/crashes";

test("an embedded server killed mid-write and mid-import loses nothing", async () => {
  expect((await crashEmbedded(10, 1)).faults).toEqual([]);
}, 240_000);
