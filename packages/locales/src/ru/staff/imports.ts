import type en from "../../en/staff/imports";
import type { Translation } from "../../shape";

export default {
  errors: {
    TABLE_EMPTY: "В файле нет строк.",
    TABLE_UNREADABLE:
      "Файл повреждён или не является таблицей CSV или xlsx. Сохраните его как CSV или xlsx без пароля.",
    TABLE_IS_WEB_PAGE:
      "Это веб-страница, а не таблица. Вероятно, скачивание не удалось: скачайте файл заново.",
    TABLE_NO_HEADER:
      "Строка заголовков не найдена. В файле (в книге Excel — на первом листе) нужны столбцы: {{columns}}.",
    TABLE_MISSING_COLUMNS: "В файле нет столбцов: {{columns}}.",
    TABLE_CUT_SHORT:
      "Файл обрывается посреди строки {{line}}. Скачайте его заново или допишите эту строку.",
    TABLE_ROW_MALFORMED:
      "Ячейки строки {{line}} не совпадают с заголовками. Поищите лишний разделитель или кавычку.",
    TABLE_TOO_LONG: "В файле слишком много строк: предел — {{limit, integer}}.",
    IMPORT_NO_FILE: "Приложите один файл с лотами.",
    IMPORT_NO_SOURCE: "Укажите, с какого аукциона файл: A (Copart) или B (IAA).",
    IMPORT_WRONG_SOURCE: "В файле столбцы {{found}}, а выбран {{chosen}}.",
    IMPORT_AMBIGUOUS_DATE:
      "Строка {{line}}: неясно, что стоит первым в «{{value}}» — день или месяц. Запишите даты как 2027-01-31.",
    IMPORT_TOO_MANY_SKIPPED:
      "Непригодных строк больше {{limit, integer}}: это не похоже на файл с лотами.",
    IMPORT_TRANSFER_BROKE: "Передача оборвалась до конца файла. Ни один лот не изменён.",
    IMPORT_TOO_LARGE: "Файл с лотами — не больше {{limitMb}} МБ.",
    IMPORT_FAR_SMALLER:
      "Этот полный список намного меньше прошлого: {{lotCount, integer}} против {{listedBefore, integer}}. До подтверждения лоты не изменятся.",
    IMPORT_OLDER: "Этот полный список старше уже загруженного. До подтверждения лоты не изменятся.",
    IMPORT_NOT_HELD: "Этот импорт больше не ждёт подтверждения.",
    IMPORT_FEED_REFUSED: "Источник ответил HTTP {{status}}. Проверьте адрес и ключ.",
    IMPORT_FEED_UNREACHABLE: "Источник недоступен. Попытка повторится по расписанию.",
    IMPORT_INTERRUPTED: "Публикация прервана. Файл сохранён, импорт продолжится сам.",
    IMPORT_STOPPED:
      "Публикация остановилась на полпути; причина — в журнале сервера. Загрузите файл ещё раз, чтобы закончить.",
  },
} satisfies Translation<typeof en>;
