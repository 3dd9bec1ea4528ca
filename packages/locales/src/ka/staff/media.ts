import type en from "../../en/staff/media";
import type { Translation } from "../../shape";

export default {} satisfies Translation<typeof en>;
