import type en from "../en/office";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
