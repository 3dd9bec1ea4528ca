import type en from "../en/format";
import type { Translation } from "../shape";

export default {
  months: "янв. февр. мар. апр. мая июн. июл. авг. сент. окт. нояб. дек.",
  weekdays: "вс пн вт ср чт пт сб",
  groupSeparator: "\u00a0",
  decimalSeparator: ",",
  miles: "миль",
  kilometres: "км",
  litres: "л",
  megabytes: "МБ",
  days: "д",
  hours: "ч",
  minutes: "мин",
  seconds: "с",
} satisfies Translation<typeof en>;
