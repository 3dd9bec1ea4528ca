import type en from "../../en/staff/account";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
