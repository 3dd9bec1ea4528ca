import { expect, test } from "vitest";
import { startTestServer } from "../testing/server";
import { sendBadInput } from "../testing/trials/bad-input";

test("generated bad input makes no route fail or hang", async ({ onTestFinished }) => {
  const server = await startTestServer({ seedDemo: true });
  onTestFinished(() => server.stop());
  const { accepted, faults } = await sendBadInput(server, 8, 1);
  expect(faults).toEqual([]);
  expect(accepted).toBeGreaterThan(100);
}, 180_000);
