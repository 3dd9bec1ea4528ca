import type en from "../../en/staff/buying-power";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
