export interface Inspection {
  faults: string[];
  /** Everything shown or spoken, except text that is marked as English. */
  texts: string[];
}

/** Runs in the page, so it must stand alone. Measures the sheet in front, or else the screen. */
export function inspectLayout(maxBidLabel: string | null): Inspection {
  const SLACK = 1.5;
  const MIN_TARGET = 44;
  /** The page's gutter and two levels of padding, on both sides. */
  const MARGINS = 96;
  const CONTROLS =
    "button, a[href], input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]";

  const root = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  const faults = new Set<string>();
  const report = (fault: string, what: string | null) =>
    faults.add(`${fault}: ${what?.slice(0, 60)}`);
  const isShown = (element: Element) => element.checkVisibility({ visibilityProperty: true });
  const lineage = (element: Element | null): Element[] =>
    element ? [element, ...lineage(element.parentElement)] : [];
  const scrolls = (element: Element, axis: "overflowX" | "overflowY") =>
    /auto|scroll/.test(getComputedStyle(element)[axis]);
  const scrollerOf = (element: Element) =>
    lineage(element).find((each) => scrolls(each, "overflowY"));
  const linesOf = (node: Text, start = 0, end = node.length) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > SLACK);
  };

  const elements = [...root.querySelectorAll("*")].filter(isShown);
  const runs = elements
    .flatMap((element) => [...element.childNodes].map((node) => ({ element, node })))
    .filter((run): run is { element: Element; node: Text } => run.node instanceof Text)
    .filter(({ element, node }) => node.data.trim() && element.clientWidth !== 1)
    .map((run) => ({ ...run, lines: linesOf(run.node), scroller: scrollerOf(run.element) }));

  for (const { element, node, lines } of runs) {
    const ancestors = lineage(element);
    const sideways = ancestors.findIndex((each) => scrolls(each, "overflowX"));
    let inScroller = false;
    for (const box of sideways < 0 ? ancestors : ancestors.slice(0, sideways)) {
      inScroller ||= scrolls(box, "overflowY");
      const { overflowX, backgroundColor, webkitLineClamp } = getComputedStyle(box);
      // A preview that is cut to some lines on purpose.
      if (webkitLineClamp !== "none") break;
      if (overflowX === "visible" && backgroundColor === "rgba(0, 0, 0, 0)") continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const escapes = (line: DOMRect) =>
        line.left < left - SLACK ||
        line.right > right + SLACK ||
        (!inScroller &&
          (line.top < top - line.height / 5 || line.bottom > bottom + line.height / 5));
      if (lines.some(escapes)) report("Text leaves its box", node.data);
    }
    if (lines.length < 2) continue;
    for (const { 0: word, index } of node.data.matchAll(/\p{L}{2,}|\$\d[\d,\u00a0]*\d/gu)) {
      const pieces = linesOf(node, index, index + word.length);
      const width = pieces.reduce((sum, piece) => sum + piece.width, 0);
      const couldFit = width < innerWidth - MARGINS || element.matches("h1");
      if (pieces.length > 1 && couldFit) report("Word is broken", word);
    }
  }

  const cross = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 3;
  const tabBar = root.querySelector("[role=tablist]");
  const stillRuns = runs.filter(
    ({ element }) =>
      !tabBar?.contains(element) && !lineage(element).some((each) => scrolls(each, "overflowX")),
  );
  stillRuns.forEach((run, position) => {
    for (const other of stillRuns.slice(position + 1)) {
      if (run.scroller !== other.scroller) continue;
      if (run.lines.some((line) => other.lines.some((each) => cross(line, each))))
        report("Texts overlap", `${run.node.data} / ${other.node.data}`);
    }
  });

  for (const control of elements.filter((element) => element.matches(CONTROLS))) {
    const { width, height, left, right } = control.getBoundingClientRect();
    const label = control.ariaLabel ?? control.textContent;
    if (Math.min(width, height) < MIN_TARGET - 0.5) report("Target is under 44 px", label);
    const canBeReached = lineage(control).some((each) => scrolls(each, "overflowX"));
    if (!canBeReached && (left < -SLACK || right > innerWidth + SLACK))
      report("Control leaves the window", label);
  }

  for (const scroller of new Set(runs.map((run) => run.scroller))) {
    if (!scroller) continue;
    const unscrolled = scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop;
    if (scroller.scrollHeight > scroller.clientHeight && scroller.clientHeight < innerHeight / 4)
      report("Too little room to scroll in", `${scroller.clientHeight} px`);
    if (!tabBar || !isShown(tabBar)) continue;
    const bar = tabBar.getBoundingClientRect();
    for (const { node, lines } of stillRuns.filter((run) => run.scroller === scroller)) {
      const staysUnder = (line: DOMRect) =>
        line.bottom - unscrolled > bar.top && line.right > bar.left && line.left < bar.right;
      if (lines.some(staysUnder)) report("Text stays under the tab bar", node.data);
    }
  }

  const isInFront = ({ element, lines: [line] }: (typeof runs)[number]) =>
    document.elementFromPoint(line.left + 2, line.top + line.height / 2) === element;
  if (maxBidLabel && !runs.some((run) => run.node.data.startsWith(maxBidLabel) && isInFront(run)))
    report("Not in view", maxBidLabel);

  const isOurs = (element: Element) => !element.closest("body [lang=en]");
  const spoken = elements
    .filter(isOurs)
    .flatMap((element) =>
      ["aria-label", "aria-valuetext", "alt", "placeholder", "title"].flatMap(
        (name) => element.getAttribute(name) ?? [],
      ),
    );
  const written = runs.filter(({ element }) => isOurs(element)).map(({ node }) => node.data);
  return { faults: [...faults], texts: [...written, ...spoken] };
}
