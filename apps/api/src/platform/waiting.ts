/** How much of a staff queue is waiting, and since when. */
export interface Waiting {
  count: number;
  oldestAt: Date | null;
}
