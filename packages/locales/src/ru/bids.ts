import type en from "../en/bids";
import type { Translation } from "../shape";

export default {
  errors: {
    LOT_WITHDRAWN: "Продавец снял этот лот с торгов.",
    LOT_UNLISTED: "Этого лота больше нет в списке аукциона, ставки не принимаются.",
    LOT_NOT_SCHEDULED: "Ставки откроются, когда будет назначена дата торгов.",
    BIDDING_CLOSED: "Приём ставок на этот лот закрыт. Он закрывается за час до торгов.",
    BIDDING_PAUSED:
      "Ваши ставки приостановлены. Откройте максимальную ставку, чтобы узнать причину.",
    NO_DEPOSIT: "Для ставок нужен депозит. Сначала пополните баланс.",
    BID_NOT_IN_STEPS: "Шаг ставки — {{step, usd}}.",
    BID_TOO_LOW:
      "Текущая ставка — {{currentBid, usd}}, поэтому поставьте не меньше {{lowest, usd}}.",
    BID_NOT_RAISED: "Ваш максимум на этот лот уже {{existingMax, usd}}. Его можно только повысить.",
    OVER_BUYING_POWER:
      "Это больше вашего лимита ставок ({{available, usd}}). Достаточно пополнить баланс на {{topUp, usd}}.",
    NO_COUNTER_OFFER: "По этой ставке нет встречного предложения.",
    COUNTER_EXPIRED: "Время ответа на это предложение истекло.",
    BID_CHANGED: "Эта ставка за это время изменилась. Проверьте её ещё раз.",
  },
  notices: {
    outbid: {
      title: "Ваша ставка перебита",
      body: "{{car}}: ваш максимум {{maxAmount, usd}} больше не лидирует.",
    },
    leadingAgain: {
      title: "Вы снова лидируете",
      body: "{{car}}: более высокая ставка больше не действует, и ваш максимум {{maxAmount, usd}} лидирует.",
    },
    won: {
      title: "Вы выиграли автомобиль",
      body: "{{car}} ваш за {{price, usd}}. Оплатите инвойс на {{total, usd}}, срок: {{dueAt, dayTime}}.",
    },
    counterOffer: {
      title: "Встречное предложение продавца",
      body: "{{car}}: продавец просит {{amount, usd}}. Срок ответа: {{deadline, dayTime}}.",
    },
    counterExpired: {
      title: "Срок предложения истёк",
      body: "{{car}}: ответа не было в срок. {{maxAmount, usd}} снова в вашем лимите.",
    },
    bidLost: {
      title: "Этот лот не выигран",
      body: "{{car}}: торги завершены. {{maxAmount, usd}} снова в вашем лимите.",
    },
    bidRejected: {
      title: "Аукцион отклонил вашу ставку",
      body: "{{car}}: {{maxAmount, usd}} снова в вашем лимите. Причина: {{reason}}",
    },
    raiseRejected: {
      title: "Аукцион отклонил повышение",
      body: "{{car}}: ставка {{amount, usd}} не принята, ваш максимум остаётся {{maxAmount, usd}}. Причина: {{reason}}",
    },
    bidNeverPlaced: {
      title: "Ваша ставка не была размещена",
      body: "{{car}}: мы не успели передать ставку на аукцион и приносим извинения. {{maxAmount, usd}} снова в вашем лимите.",
    },
    bidLotWithdrawn: {
      title: "Лот снят с торгов",
      body: "{{car}}: ваша ставка отменена. {{maxAmount, usd}} снова в вашем лимите.",
    },
    bidCancelled: {
      title: "Мы отменили вашу ставку",
      body: "{{car}}: {{maxAmount, usd}} снова в вашем лимите. Причина: {{reason}}",
    },
    purchaseCancelled: {
      title: "Покупка отменена",
      body: "{{car}}: инвойс аннулирован, оплаченная сумма возвращена на депозит. Причина: {{reason}}",
    },
    resultReversed: {
      title: "Мы исправили результат торгов",
      body: "{{car}}: результат был записан по ошибке, ваш максимум {{maxAmount, usd}} снова действует. Причина: {{reason}}",
    },
    bidSaleMoved: {
      title: "Дата торгов изменилась",
      body: "{{car}}: новая дата — {{saleAt, dayTime}}. Ваш максимум {{maxAmount, usd}} остаётся в силе.",
    },
    bidSalePostponed: {
      title: "Торги отложены",
      body: "{{car}}: новой даты пока нет. Ваш максимум {{maxAmount, usd}} остаётся в силе.",
    },
  },
} satisfies Translation<typeof en>;
