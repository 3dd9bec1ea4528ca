import type en from "../../en/staff/search";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
