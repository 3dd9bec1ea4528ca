import type en from "../../en/staff/office";
import type { Translation } from "../../shape";

export default {
  waiting: "Ждёт вас",
  nothingWaiting: "Ничего не ждёт",
  since: "Начиная с: {{at, dayTime}}",
  queues: {
    toPlace: "Ставки к размещению",
    toRelay: "Ответы на предложения к передаче",
    toRecord: "Торги без результата",
    payments: "Платежи к подтверждению",
    rates: "Тарифы к вводу",
    imports: "Файлы лотов к подтверждению",
    reports: "Отчёты к выдаче",
    claims: "Претензии без ответа",
    noShipping: "Покупки без счёта за доставку",
    overdue: "Просроченные инвойсы",
  },
  findBuyer: "Имя, почта, телефон или код перевода",
  joined: "Дата регистрации",
  deposit: "Депозит",
  recordsOf: "Этот покупатель: {{page}}",
  who: "Кто",
  what: "Что",
  logEmpty: "Действий пока нет",
  addStaff: "Добавить сотрудника",
  roles: "Роли",
  noRoles: "Без роли это обычный аккаунт покупателя.",
  role: {
    operator: "Оператор",
    finance: "Финансы",
    admin: "Администратор",
  },
  roleDetail: {
    operator: "Ставки, лоты, автомобили, отчёты и претензии. Доступно любой роли.",
    finance: "Подтверждает, возвращает и корректирует деньги.",
    admin: "Добавляет сотрудников и назначает роли.",
  },
  actions: {
    rolesSet: "Назначены роли для {{email}}: {{roles}}",
    removed: "{{email}} удалён из сотрудников",
  },
  errors: {
    LAST_ADMIN: "Должен остаться хотя бы один администратор.",
  },
} satisfies Translation<typeof en>;
