import type en from "../en/lots";
import type { Translation } from "../shape";

export default {
  errors: {
    LOT_NOT_FOUND: "ასეთი ლოტი არ არსებობს.",
  },
} satisfies Translation<typeof en>;
