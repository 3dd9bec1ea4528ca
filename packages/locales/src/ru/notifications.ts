import type en from "../en/notifications";
import type { Translation } from "../shape";

export default {
  "new": "Новое",
  unread_one: "{{count, integer}} новое",
  unread_few: "{{count, integer}} новых",
  unread_many: "{{count, integer}} новых",
  unread_other: "{{count, integer}} нового",
  markAllRead: "Отметить все как прочитанные",
  empty: "Уведомлений пока нет",
  emptyText: "Здесь появятся новости о ваших ставках, платежах, автомобилях и отчётах.",
  refused:
    "Уведомления для приложения выключены, и вы можете не узнать, что ставку перебили. Списки по-прежнему обновляются.",
  openSettings: "Открыть настройки системы",
  phoneOnly:
    "Пуш-уведомления приходят в приложение на телефоне. Здесь новости видны, пока открыта страница.",
  types: {
    outbid: "Ставка перебита",
    won: "Выигрыш автомобиля",
    payment: "Платежи",
    reportReady: "Отчёт готов",
    counterOffer: "Встречные предложения",
    bidUpdate: "Другие новости о ставках",
    carUpdate: "Новости доставки",
    claimReply: "Ответы на претензии",
    savedSearch: "Новые лоты по сохранённым поискам",
    watchClosing: "Избранное: приём ставок скоро закроется",
    watchSaleDate: "Избранное: дата назначена или перенесена",
    watchPrice: "Избранное: цена выше целевой",
    watchUnlisted: "Избранное: лот снят со списка",
    watchRelisted: "Избранное: тот же автомобиль снова в продаже",
  },
} satisfies Translation<typeof en>;
