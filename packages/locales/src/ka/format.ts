import type en from "../en/format";
import type { Translation } from "../shape";

export default {
  months: "იან თებ მარ აპრ მაი ივნ ივლ აგვ სექ ოქტ ნოე დეკ",
  weekdays: "კვი ორშ სამ ოთხ ხუთ პარ შაბ",
  groupSeparator: "\u00a0",
  decimalSeparator: ",",
  miles: "მილი",
  kilometres: "კმ",
  litres: "ლ",
  megabytes: "მბ",
  days: "დღ",
  hours: "სთ",
  minutes: "წთ",
  seconds: "წმ",
} satisfies Translation<typeof en>;
