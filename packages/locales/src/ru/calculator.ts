import type en from "../en/calculator";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
