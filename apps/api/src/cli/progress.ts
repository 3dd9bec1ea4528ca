const STEP_WHEN_PIPED = 25;

/** Shows a stage's percentage on standard error: in place on a terminal, else every quarter. */
export function progressOf(stage: string, total: number): (done: number) => void {
  const { stderr } = process;
  const step = stderr.isTTY ? 1 : STEP_WHEN_PIPED;
  let shown = -1;
  return (done) => {
    const percent = total === 0 ? 100 : Math.floor((done / total) * (100 / step)) * step;
    if (percent === shown) return;
    shown = percent;
    stderr.write(`${stage} ${percent}%${stderr.isTTY && percent < 100 ? "\r" : "\n"}`);
  };
}
