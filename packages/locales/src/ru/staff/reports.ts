import type en from "../../en/staff/reports";
import type { Translation } from "../../shape";

export default {
  queueHint: "Ожидающие заказы, сначала ближайшие торги.",
  empty: "Здесь нет отчётов.",
  car: "Автомобиль",
  ordered: "Заказан",
  findings: "Главное замечание",
  noSale: "Торги не назначены",
  open: "Открыть",
  release: {
    source: "Отчёт поставщика",
    attach: "Приложить PDF",
    reuse: "Использовать от {{at, date}}",
    without: "Выпустить без него",
    withoutHint: "В отчёте будет сказано, что поставщик истории не проверялся.",
    held: "У нас уже есть PDF поставщика для этого VIN.",
    view: "Посмотреть PDF поставщика",
    file: "Выбрать PDF",
    fileHint: "До {{limit, megabytes}} и {{pages}} страниц, без пароля.",
    factsHint: "Перенесите из PDF главные факты. По ним строятся замечания для покупателя.",
    readingDate: "Дата показания {{position}}",
    readingMiles: "Мили в показании {{position}}",
    addReading: "Добавить показание",
    removeReading: "Удалить показание {{position}}",
    submit: "Выпустить для покупателя",
    done: "Отчёт выпущен.",
  },
  fail: {
    title: "Отклонить заказ",
    reasons: {
      vin_unknown: "Поставщик не знает этот VIN",
      provider_unavailable: "Поставщик недоступен",
      other: "Другая причина",
    },
    note: "Пояснение для покупателя",
    noteHint: "Будет показано как есть. Язык покупателя: {{language}}.",
    done: "Покупатель уведомлён.",
  },
  limit: {
    label: "Отчётов на покупателя в день",
    hint: "Считается с полуночи по Тбилиси. Повторы и отклонённые заказы не учитываются.",
  },
  actions: {
    released: "Выпущен отчёт по {{vin}}",
    failed: "Отклонён заказ отчёта по {{vin}}",
    limitChanged: "Дневной лимит отчётов изменён на {{dailyLimit}}",
  },
  errors: {
    REPORT_ALREADY_HANDLED: "Этот заказ уже выпущен или отклонён, поэтому ничего не изменилось.",
    PROVIDER_PDF_ENCRYPTED:
      "Этот PDF зашифрован. Распечатайте его в новый PDF без пароля и приложите снова.",
    PROVIDER_PDF_TOO_LONG: "Страниц в этом PDF: {{pages, integer}}. Лимит: {{limit, integer}}.",
    READING_IN_FUTURE: "Дата одного из показаний одометра ({{date, date}}) ещё не наступила.",
  },
  validation: {
    wholeNumber: "Введите целое число.",
    attachOrReuse: "Либо приложите PDF, либо используйте имеющийся.",
  },
  newestFirst: "Сначала новые.",
  progress: {
    rendering: "Выпущен, PDF создаётся",
    renderFailed: "Не удалось создать PDF. Выпустите отчёт снова с другим файлом или без него.",
  },
} satisfies Translation<typeof en>;
