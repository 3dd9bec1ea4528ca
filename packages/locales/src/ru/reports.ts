import type en from "../en/reports";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
