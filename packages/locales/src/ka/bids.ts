import type en from "../en/bids";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
