import type en from "../en/search";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
