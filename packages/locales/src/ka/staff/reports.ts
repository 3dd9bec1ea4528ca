import type en from "../../en/staff/reports";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
