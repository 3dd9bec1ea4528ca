import type en from "../../en/staff/wallet";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
