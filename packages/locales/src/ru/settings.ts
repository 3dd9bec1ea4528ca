import type en from "../en/settings";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
