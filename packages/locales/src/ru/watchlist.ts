import type en from "../en/watchlist";
import type { Translation } from "../shape";

export default {
  title: "Избранное",
  errors: {
    WATCHLIST_FULL:
      "Избранное заполнено: в нём помещается {{limit, integer}} лотов. Удалите один или очистите завершённые.",
    NOT_THE_SAME_CAR: "Отметку можно перенести только на другой лот с тем же VIN.",
    UNKNOWN_TIME_ZONE: "Часовой пояс «{{timeZone}}» нам неизвестен.",
  },
  validation: {
    watchNoteTooLong: "В заметке может быть не больше 500 символов.",
    watchLeadTime: "Выберите один из предложенных вариантов.",
  },
  notices: {
    watchClosing: {
      title: "Приём ставок скоро закроется",
      body: "{{lot}}: приём ставок закрывается — {{closesAt, dayTime}}.",
    },
    watchSaleSet: {
      title: "Назначена дата торгов",
      body: "{{lot}}: торги — {{saleAt, dayTime}}.",
    },
    watchSaleMoved: {
      title: "Торги перенесены",
      body: "{{lot}}: новая дата — {{saleAt, dayTime}}.",
    },
    watchSalePostponed: {
      title: "Торги отложены",
      body: "{{lot}}: даты торгов пока нет. Мы сообщим, когда её назначат.",
    },
    watchPrice: {
      title: "Цена превысила вашу цель",
      body: "{{lot}}: текущая ставка {{currentBid, usd}}, ваша цель — {{target, usd}}.",
    },
    watchUnlisted: {
      title: "Лот снят с торгов",
      body: "{{lot}} больше нет в списке аукциона. Оставьте лот в избранном, и мы сообщим, если машина вернётся.",
    },
    watchListedAgain: {
      title: "Лот снова на торгах",
      body: "{{lot}} снова продаётся под тем же номером лота.",
    },
    watchRelisted: {
      title: "Та же машина снова на торгах",
      body: "{{lot}} теперь лот {{lotNumber}} на {{auction}}. Перенесите на него отметку и заметку.",
    },
  },
} satisfies Translation<typeof en>;
