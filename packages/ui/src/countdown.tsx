import { serverNow, useFormat, useNow } from "@car-auction/client";
import { HOUR, type Moment, SECOND, toMillis } from "@car-auction/rules/time";
import type { ReactNode } from "react";

interface CountdownProps {
  to: Moment;
  /** Gets the time left as text, or null once it is up. */
  children(left: string | null, millisLeft: number): ReactNode;
}

/** Counts by the server's clock, and ticks each second only when seconds show. */
export function Countdown({ to, children }: CountdownProps): ReactNode {
  const millisLeft = toMillis(to) - serverNow().getTime();
  useNow(millisLeft > 0 && millisLeft < HOUR + 30 * SECOND ? SECOND : 30 * SECOND);
  const format = useFormat();
  return children(millisLeft > 0 ? format.duration(millisLeft) : null, millisLeft);
}
