import type en from "../en/search";
import type { Translation } from "../shape";

export default {
  errors: {
    BAD_CURSOR: "Эта страница результатов больше недоступна. Повторите поиск.",
    SEARCH_IS_EMPTY: "Чтобы сохранить поиск, введите запрос или выберите фильтр.",
    TOO_MANY_SAVED_SEARCHES:
      "Можно хранить не больше {{limit, integer}} поисков. Сначала удалите один.",
  },
  validation: {
    queryTooLong: "В запросе может быть не больше 200 символов.",
  },
  notices: {
    newMatches: {
      title: "Новые лоты: «{{name}}»",
      body: "Новых лотов по сохранённому поиску: {{count, integer}}.",
    },
  },
} satisfies Translation<typeof en>;
