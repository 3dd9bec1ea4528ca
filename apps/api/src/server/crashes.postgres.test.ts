import { expect, test } from "vitest";
import { crashCluster } from "../testing/trials/crashes";

test("a killed server and a crashed PostgreSQL lose nothing, and service returns", async () => {
  expect((await crashCluster(20, 5)).faults).toEqual([]);
}, 240_000);
