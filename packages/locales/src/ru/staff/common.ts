import type en from "../../en/staff/common";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
