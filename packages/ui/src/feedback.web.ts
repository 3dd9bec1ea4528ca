export function tick(): void {}

// Screen readers speak changes only to a region that was already in the page.
const liveRegion = document.body.appendChild(document.createElement("div"));
liveRegion.className = "sr-only";
liveRegion.setAttribute("aria-live", "polite");

export function announceToReader(message: string): void {
  liveRegion.textContent = message;
}
