import type en from "../en/wallet";
import type { Translation } from "../shape";

export default {
  errors: {
    BALANCE_TOO_LOW: "На депозите {{balance, usd}}, а нужно {{needed, usd}}.",
    BALANCE_TOO_HIGH: "На депозите не может быть больше {{limit, usd}}.",
  },
} satisfies Translation<typeof en>;
