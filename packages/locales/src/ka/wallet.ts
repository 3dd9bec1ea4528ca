import type en from "../en/wallet";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
