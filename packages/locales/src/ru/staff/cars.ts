import type en from "../../en/staff/cars";
import type { Translation } from "../../shape";

export default {
  search: "Автомобиль, VIN, лот или покупатель",
  empty: "Автомобили не найдены. Автомобиль появляется здесь, когда ставка выигрывает.",
  stage: "Этап",
  titleStatus: "Статус тайтла",
  select: "Выбрать {{car}}",
  selectHint: "Отметьте автомобили в контейнере, чтобы добавить всем одно событие.",
  addEvent: "Добавить событие",
  eventAdded: "Событие добавлено",
  place: "Место",
  when: "Когда",
  whenHint: "Если это произошло только что, оставьте время пустым.",
  note: "Примечание для покупателя",
  removeEvent: "Удалить событие «{{stage}}»",
  removeFile: "Удалить {{name}}",
  removeWarning: "Покупатель больше этого не увидит.",
  addPhotos: "Добавить фото",
  addDocument: "Добавить документ",
  documentName: "Название документа",
  documentKind: "Вид",
  errors: {
    CAR_EVENT_IN_FUTURE: "Событие не может быть в будущем. Ожидаемую дату укажите в примечании.",
    CAR_EVENT_FIXED: "Выигрыш и оплату нельзя удалить из хронологии.",
    CAR_RECORD_FULL:
      "У {{car}} может быть не больше {{limit}} таких записей. Сначала удалите одну.",
    CAR_PHOTO_FIXED: "Фото, скопированные с аукциона, служат доказательством и не удаляются.",
  },
  actions: {
    eventAdded: "Добавлено событие для {{car}}: {{place}}",
    eventRemoved: "Удалено событие для {{car}}: {{place}}",
    title: {
      pending: "Тайтл {{car}} отмечен как ожидаемый",
      received: "Тайтл {{car}} отмечен как полученный",
      sent: "Тайтл {{car}} отмечен как отправленный",
    },
    photosAdded: "Добавлены фото {{car}}",
    documentAdded: "Добавлен документ для {{car}}: {{name}}",
    fileRemoved: "Удалено фото или документ для {{car}}",
  },
  chooseStage: "Выберите этап.",
} satisfies Translation<typeof en>;
