import type en from "../../en/staff/watchlist";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
