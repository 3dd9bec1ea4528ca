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
    TOO_MANY_QUOTES:
      "Можно хранить {{limit, integer}} расчётов. Удалите один, чтобы сохранить новый.",
  },
  feePart: {
    buyer: "Сбор с покупателя",
    internet: "Сбор за онлайн-ставку",
    gate: "Сбор за выдачу",
    service: "Сервисный сбор",
    environmental: "Экологический сбор",
    title: "Сбор за тайтл",
    other: "Прочие сборы",
  },
  validation: {
    modelYear: "Введите год из четырёх цифр, например 2021.",
    engineSize: "Введите литры (например, 2,5) или см³ (например, 2487).",
  },
} satisfies Translation<typeof en>;
