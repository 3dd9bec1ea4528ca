import type en from "../en/watchlist";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
