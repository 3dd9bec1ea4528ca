import type en from "../../en/staff/imports";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
