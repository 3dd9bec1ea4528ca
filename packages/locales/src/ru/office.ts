import type en from "../en/office";
import type { Translation } from "../shape";

export default {
  deleteAccount: "Удалить аккаунт",
  deleteForGood: "Удалить навсегда",
  deleteExplained:
    "Будут удалены ваши имя, телефон, почта, избранное, сохранённые поиски и расчёты. Записи о платежах, покупках и претензиях останутся для учёта. Отменить это нельзя.",
  errors: {
    ACCOUNT_IS_STAFF: "Это аккаунт сотрудника. Сначала администратор должен снять роли.",
    ACCOUNT_HAS_BIDS: "У вас есть активные ставки. Дождитесь окончания торгов.",
    ACCOUNT_HAS_INVOICES: "У вас есть неоплаченный инвойс. Сначала оплатите его.",
    ACCOUNT_HAS_MONEY: "На вашем депозите есть деньги. Сначала запросите возврат в кошельке.",
    ACCOUNT_HAS_CARS: "Ваш автомобиль ещё в пути.",
    ACCOUNT_HAS_CLAIMS: "У вас есть открытая претензия. Дождитесь ответа.",
  },
} satisfies Translation<typeof en>;
