import type en from "../../en/staff/common";
import type { Translation } from "../../shape";

export default {
  title: "Бэк-офис",
  buyer: "Покупатель",
  lot: "Лот",
  amount: "Сумма",
  status: "Статус",
  when: "Когда",
  reason: "Причина",
  act: "Действия",
  pages: {
    home: "Главная",
    desk: "Ставки",
    payments: "Платежи",
    invoices: "Инвойсы",
    cars: "Автомобили",
    reports: "Отчёты",
    claims: "Претензии",
    buyers: "Покупатели",
    imports: "Файлы лотов",
    rates: "Тарифы",
    settings: "Настройки",
    team: "Сотрудники",
    log: "Журнал",
  },
} satisfies Translation<typeof en>;
