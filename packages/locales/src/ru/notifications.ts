import type en from "../en/notifications";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
