import type en from "../../en/staff/bids";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
