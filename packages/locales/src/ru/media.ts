import type en from "../en/media";
import type { Translation } from "../shape";

export default {
  errors: {
    FILE_EMPTY: "Файл пуст. Выберите другой.",
    FILE_DAMAGED: "Файл повреждён или обрезан. Выберите другой.",
    FILE_NOT_PHOTO: "Этот файл — не фото. Выберите изображение JPEG, PNG или WebP.",
    FILE_NOT_PDF: "Этот файл — не PDF.",
    PHOTO_IS_HEIC: "Это фото в формате HEIC. Сохраните его как JPEG и добавьте снова.",
    PHOTO_TOO_LARGE: "Фото должно быть не больше {{limit, megabytes}}.",
    PHOTO_TOO_MANY_PIXELS: "Фото должно быть не больше {{megapixels}} мегапикселей.",
    PDF_TOO_LARGE: "PDF должен быть не больше {{limit, megabytes}}.",
    UPLOAD_QUOTA_FULL:
      "Ваши файлы достигли лимита {{limit, megabytes}}. Текст по-прежнему можно отправлять.",
    UPLOAD_NOT_FOUND: "Вложения {{position}} нет среди ваших файлов. Удалите его и добавьте снова.",
    PHOTO_GONE: "Этого фото больше нет на устройстве. Удалите его и добавьте снова.",
  },
  photo: "Фото",
  camera: "Сделать фото",
  library: "Выбрать фото",
  preparing: "Подготовка фото",
  uploading: "Фото {{position}} загружается",
  uploaded: "Фото {{position}} загружено",
  failed: "Фото {{position}} не загрузилось",
  retry: "Повторить: фото {{position}}",
  retryShort: "Повторить",
  remove: "Удалить фото {{position}}",
  needsAccess: "Для вложений нужен доступ к камере или фото. Отправить можно и без них.",
  openSettings: "Открыть настройки",
  unreadable:
    "{{name}}: файл повреждён или устройство не читает этот формат. Попробуйте JPEG или PNG.",
  pickFailed: "Не удалось добавить фото. Выберите изображение JPEG, PNG или WebP.",
  photoOf: "{{label}}: фото {{position}} из {{total}}",
  previous: "{{label}}: предыдущее фото",
  next: "{{label}}: следующее фото",
  fullSize: "Открыть в полном размере",
} satisfies Translation<typeof en>;
