import type en from "../../en/staff/settings";
import type { Translation } from "../../shape";

export default {
  bank: "Банковские реквизиты",
  bankHint: "Покупатели видят их при пополнении и в каждом неоплаченном инвойсе.",
  bankMissing: "Пока вы их не заполните, покупатели не смогут платить.",
  address: "Адрес",
  holidays: "Праздничные дни",
  holidaysHint:
    "Они не входят в 3 рабочих дня на оплату. Срок уже выставленных инвойсов не меняется.",
  noHolidays: "Предстоящих праздников нет",
  day: "Дата",
  name: "Название (необязательно)",
  addHoliday: "Добавить праздник",
  removeHoliday: "Удалить {{day, date}}",
  actions: {
    bankChanged: "Указан банковский счёт {{iban}} ({{beneficiary}})",
    holidayAdded: "Добавлен праздник {{day, date}}",
    holidayRemoved: "Удалён праздник {{day, date}}",
  },
  validation: {
    iban: "В IBAN опечатка или пропущен символ.",
    swift: "Код SWIFT состоит из 8 или 11 латинских букв и цифр.",
  },
  errors: {
    HOLIDAY_IN_PAST: "Эта дата уже прошла.",
    TOO_MANY_HOLIDAYS: "Можно хранить не больше {{limit, integer}} предстоящих праздников.",
  },
  financeOnly: "Чтобы изменить их, нужна роль «Финансы».",
} satisfies Translation<typeof en>;
