import type en from "../../en/staff/calculator";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
