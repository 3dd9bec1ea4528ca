import type en from "../../en/staff/claims";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
