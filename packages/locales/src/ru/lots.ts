import type en from "../en/lots";
import type { Translation } from "../shape";

export default {
  errors: {
    LOT_NOT_FOUND: "Такого лота нет.",
  },
} satisfies Translation<typeof en>;
