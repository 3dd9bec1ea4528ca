import type en from "../../en/staff/lots";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
