import fc from "fast-check";
import { expect, test } from "vitest";
import { CAR_STAGES, progressOf } from "./cars";

const event = fc.record({
  stage: fc.constantFrom(...CAR_STAGES),
  place: fc.constantFrom("", "Savannah", "Poti"),
  at: fc.integer({ min: 0, max: 1e12 }),
});
const rank = (events) => CAR_STAGES.indexOf(progressOf(events).stage);

test("no added event moves a car backwards", () => {
  fc.assert(
    fc.property(fc.array(event, { minLength: 1 }), event, (events, added) => {
      expect(rank([...events, added])).toBe(Math.max(rank(events), rank([added])));
    }),
    { seed: 9 },
  );
});

test("a second event in a stage moves the place, and the stage keeps its first date", () => {
  expect(
    progressOf([
      { stage: "on_vessel", place: "Istanbul", at: 9000 },
      { stage: "on_vessel", place: "Savannah", at: 2000 },
      { stage: "at_us_port", place: "Port gate", at: 9500 },
    ]),
  ).toEqual({ stage: "on_vessel", stageAt: new Date(2000), place: "Istanbul" });
});
