import { MINUTE, SECOND } from "@car-auction/rules/time";
import { useEffect, useState } from "react";

let serverLead = 0;
const watchers = new Set<() => void>();

export function noteServerTime(now: string): void {
  const before = serverLead;
  serverLead = Date.parse(now) - Date.now();
  if (Math.abs(serverLead - before) > SECOND) for (const tick of watchers) tick();
}

/** The server's time, which decides every deadline, whatever this device's clock says. */
export function serverNow(): Date {
  return new Date(Date.now() + serverLead);
}

export function useNow(everyMillis: number = MINUTE): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, everyMillis);
    watchers.add(tick);
    return () => {
      clearInterval(timer);
      watchers.delete(tick);
    };
  }, [everyMillis]);
  return now;
}
