export { type Action, useAction } from "./action";
export { type Api, createApi, createQueryClient } from "./api";
export { useChangeStream } from "./change-stream";
export { errorCodeOf, errorDataOf, useErrorText } from "./errors";
export { deviceOffset, LocaleProvider, useFormat, useLocale, useT } from "./locale";
export { useOnline } from "./online";
export { itemsOf, paged } from "./paging";
export { serverNow, useNow } from "./server-clock";
