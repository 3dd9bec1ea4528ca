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

/** The same for work that names its stages as it goes. */
export function progressByStage(): (stage: string, done: number, total: number) => void {
  const stages = new Map<string, (done: number) => void>();
  return (stage, done, total) => {
    if (!stages.has(stage)) stages.set(stage, progressOf(stage, total));
    stages.get(stage)?.(done);
  };
}
