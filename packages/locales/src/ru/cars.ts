import type en from "../en/cars";
import type { Translation } from "../shape";

export default {
  subtitle: "От аукциона до вас",
  emptyTitle: "Автомобилей пока нет",
  emptyBody:
    "Когда вы выиграете лот, автомобиль появится здесь с фото, документами и местоположением.",
  findCar: "Найти автомобиль",
  car: "Автомобиль",
  location: "Текущее местоположение",
  since: "С {{at, date}}",
  timeline: "Хронология",
  photos: "Фотографии",
  documents: "Тайтл и документы",
  noDocuments: "Документы появятся здесь, как только мы их получим.",
  listing: "По данным аукциона",
  wonOn: "Дата выигрыша",
  price: "Цена покупки",
  cancelled: "Эта покупка отменена {{at, date}}.",
  stage: {
    won: "Выигран",
    paid: "Оплачен",
    picked_up: "Забран с аукциона",
    at_us_port: "В порту США",
    on_vessel: "На судне",
    at_destination_port: "В порту назначения",
    delivered: "Доставлен",
  },
  titleStatus: {
    pending: "Ожидаем тайтл",
    received: "Тайтл получен",
    sent: "Тайтл отправлен",
  },
  group: {
    auction: "Аукцион",
    pickup: "Вывоз",
    port: "Порт",
    delivery: "Доставка",
  },
  photosAt: {
    auction: "Фото с аукциона",
    pickup: "Фото при вывозе",
    port: "Фото из порта",
    delivery: "Фото при доставке",
  },
  documentKind: {
    title: "Тайтл",
    bill_of_sale: "Договор купли-продажи",
    bill_of_lading: "Коносамент",
    customs: "Таможенная декларация",
    other: "Другой документ",
  },
  errors: {
    CAR_NOT_FOUND: "Этого автомобиля нет среди ваших.",
    CAR_CANCELLED: "Покупка {{car}} отменена.",
  },
  notices: {
    carStage: {
      picked_up: {
        title: "Автомобиль забран с аукциона",
        body: "{{car}}: {{place}}",
      },
      at_us_port: {
        title: "Автомобиль в порту США",
        body: "{{car}}: {{place}}",
      },
      on_vessel: {
        title: "Автомобиль на судне",
        body: "{{car}}: {{place}}",
      },
      at_destination_port: {
        title: "Автомобиль в порту назначения",
        body: "{{car}}: {{place}}",
      },
      delivered: {
        title: "Автомобиль доставлен",
        body: "{{car}}: {{place}}",
      },
    },
    carTitle: {
      received: {
        title: "Тайтл получен",
        body: "Тайтл вашего {{car}} у нас.",
      },
      sent: {
        title: "Тайтл отправлен",
        body: "Тайтл вашего {{car}} в пути.",
      },
    },
    carPhotos: {
      title: "Новые фото",
      body: "Мы добавили фото вашего {{car}}.",
    },
    carDocument: {
      title: "Новый документ",
      body: "{{car}}: {{name}}",
    },
  },
} satisfies Translation<typeof en>;
