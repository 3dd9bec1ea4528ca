import type en from "../../en/staff/office";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
