import type en from "../en/wallet";
import type { Translation } from "../shape";

export default {
  errors: {
    BALANCE_TOO_LOW: "დეპოზიტზე {{balance, usd}}-ია, საჭიროა {{needed, usd}}.",
    BALANCE_TOO_HIGH: "დეპოზიტის ზედა ზღვარია {{limit, usd}}.",
  },
} satisfies Translation<typeof en>;
