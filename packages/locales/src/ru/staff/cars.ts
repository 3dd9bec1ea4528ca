import type en from "../../en/staff/cars";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
