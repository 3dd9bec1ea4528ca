// Runs before the rest of the app, so that the network works while the browser starts it up.
import { TEXTS } from "./languages";
import { deviceLanguage, USER_KEY } from "./stored-session";
import { askAhead } from "./transport.web";

try {
  const user = JSON.parse(localStorage.getItem(USER_KEY) ?? "null");
  TEXTS[(user?.language as keyof typeof TEXTS) ?? deviceLanguage()]().catch(() => {});
  if (user && location.pathname === "/" && !location.search) askAhead("/api/lots");
} catch {
  // Nothing readable is stored. The app asks for what it needs once it has started.
}
