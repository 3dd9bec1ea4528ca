import type en from "../en/claims";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
