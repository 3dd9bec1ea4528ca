import type en from "../en/cars";
import type { Translation } from "../shape";

export default {} satisfies Translation<typeof en>;
