import type { ReactNode } from "react";
import { createPortal } from "react-dom";

/** Above sheets, which a browser draws outside the app's root. */
export function OverEverything({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div className="fixed inset-x-0 bottom-0 z-[10000]">{children}</div>,
    document.body,
  );
}
