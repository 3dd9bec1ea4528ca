import type en from "../en/media";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
