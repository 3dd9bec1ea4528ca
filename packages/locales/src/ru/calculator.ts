import type en from "../en/calculator";
import type { Translation } from "../shape";

export default {
  line: {
    bid: "Ставка",
    auctionFee: "Комиссия аукциона",
    inland: "Наземная доставка",
    ocean: "Морская доставка",
    buffer: "Сервисный резерв",
  },
  errors: {
    NO_QUOTE:
      "Расчёта нет: для этого типа транспорта не задан тариф доставки из штата {{usState}}.",
  },
} satisfies Translation<typeof en>;
