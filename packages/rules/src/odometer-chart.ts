import type { Reading } from "./history";
import { toMillis } from "./time";

export interface ChartPoint {
  x: number;
  y: number;
  reading: Reading;
}

export interface OdometerChart {
  points: ChartPoint[];
  /** `falls` marks the step at which the odometer went backwards. */
  segments: { from: ChartPoint; to: ChartPoint; falls: boolean }[];
  /** From the top down to zero. */
  gridLines: { y: number; miles: number }[];
}

const GRID_STEPS = 3;

function roundStepAbove(miles: number): number {
  const power = 10 ** Math.floor(Math.log10(Math.max(miles, 1)));
  return ([1, 2, 3, 4, 5, 6, 8].find((digit) => digit * power >= miles) ?? 10) * power;
}

/** Places readings (oldest first) in a box whose origin is its top left, for screen and paper. */
export function layOutOdometer(readings: Reading[], width: number, height: number): OdometerChart {
  const times = readings.map((reading) => toMillis(reading.at));
  const [first, last] = [Math.min(...times), Math.max(...times)];
  const step = roundStepAbove(Math.max(...readings.map((reading) => reading.miles)) / GRID_STEPS);
  const yOf = (miles: number): number => height * (1 - miles / (step * GRID_STEPS));
  const points = readings.map((reading) => ({
    x: width * (last > first ? (toMillis(reading.at) - first) / (last - first) : 0.5),
    y: yOf(reading.miles),
    reading,
  }));
  return {
    points,
    segments: points.flatMap((from, position) => {
      const to = points[position + 1];
      return to ? { from, to, falls: to.reading.below !== null && to.y > from.y } : [];
    }),
    gridLines: Array.from({ length: GRID_STEPS + 1 }, (_, line) => {
      const miles = step * (GRID_STEPS - line);
      return { y: yOf(miles), miles };
    }),
  };
}
