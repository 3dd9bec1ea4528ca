import type en from "../en/buying-power";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
