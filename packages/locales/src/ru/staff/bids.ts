import type en from "../../en/staff/bids";
import type { Translation } from "../../shape";

export default {
  errors: {
    NO_OPEN_BID: "Ни у одного нашего покупателя нет действующей ставки на этот лот.",
    WIN_ABOVE_MAX: "Цена выигрыша не может превышать максимум покупателя {{maxAmount, usd}}.",
    RESULT_ALREADY_RECORDED:
      "У этого лота уже есть результат. Если он неверен, сначала отмените его.",
    NO_RESULT_TO_REVERSE: "У этого лота нет результата, который можно отменить.",
    MOMENT_PASSED: "Это время уже прошло.",
  },
  actions: {
    placed: "Размещён максимум {{maxAmount, usd}}: {{car}} ({{lotId}})",
    rejected: "Аукцион отклонил {{maxAmount, usd}}: {{car}} ({{lotId}}). {{reason}}",
    cancelled: "Отменена ставка: {{car}} ({{lotId}}). {{reason}}",
    relayed: "Ответ покупателя передан продавцу: {{car}} ({{lotId}})",
    saleDate: "Назначены торги: {{car}} ({{lotId}}), {{saleAt, dateTime}}",
    price: "Записана цена {{currentBid, usd}}: {{car}} ({{lotId}})",
    withdrawn: "Лот отмечен снятым: {{car}} ({{lotId}})",
    won: "Записан выигрыш: {{car}} ({{lotId}}), {{amount, usd}}",
    lost: "Записан проигрыш: {{car}} ({{lotId}})",
    counter: "Записано встречное предложение {{amount, usd}}: {{car}} ({{lotId}})",
    mistake: "Отменён результат: {{car}} ({{lotId}}). {{reason}}",
    default: "Отменена неоплаченная покупка: {{car}} ({{lotId}}). {{reason}}",
  },
  mail: {
    unplaced: {
      subject: "Ставки, которые нужно разместить до торгов",
      body: "Эти торги скоро начнутся, а максимумы покупателей не отмечены как размещённые:",
    },
    noResult: {
      subject: "Торги без результата",
      body: "Эти торги прошли. Ставки удерживают лимит, пока вы не запишете результат:",
    },
    accepted: {
      subject: "Покупатель принял встречное предложение",
      body: "Примите это предложение на аукционе, пока оно действует:",
    },
    declined: {
      subject: "Покупатель отклонил встречное предложение",
      body: "Отклоните это предложение на аукционе:",
    },
    needsShipping: {
      subject: "В инвойс нужно добавить доставку",
      body: "Для этого автомобиля не было тарифа доставки, поэтому в инвойсе только цена и комиссия аукциона. Добавьте доставку:",
    },
  },
} satisfies Translation<typeof en>;
