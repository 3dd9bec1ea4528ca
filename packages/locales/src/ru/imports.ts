import type en from "../en/imports";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
