import type en from "../../en/staff/notifications";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
