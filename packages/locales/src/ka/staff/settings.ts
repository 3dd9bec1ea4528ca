import type en from "../../en/staff/settings";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
