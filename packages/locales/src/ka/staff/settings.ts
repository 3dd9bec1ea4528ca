import type en from "../../en/staff/settings";
import type { Translation } from "../../shape";

export default {
  bank: "საბანკო რეკვიზიტები",
  bankHint: "მყიდველები მათ შევსებისას და ყველა გადაუხდელ ინვოისზე ხედავენ.",
  bankMissing: "სანამ არ შეავსებთ, მყიდველები ვერ გადაიხდიან.",
  address: "მისამართი",
  holidays: "უქმე დღეები",
  holidaysHint: "ინვოისის 3 სამუშაო დღეში არ ითვლება. უკვე გამოწერილი ინვოისების ვადა არ იცვლება.",
  noHolidays: "მომავალი უქმე დღეები არ არის",
  day: "თარიღი",
  name: "დასახელება (არასავალდებულო)",
  addHoliday: "უქმე დღის დამატება",
  removeHoliday: "წაშლა: {{day, date}}",
  actions: {
    bankChanged: "მიუთითა საბანკო ანგარიში {{iban}} ({{beneficiary}})",
    holidayAdded: "დაამატა უქმე დღე {{day, date}}",
    holidayRemoved: "წაშალა უქმე დღე {{day, date}}",
  },
  validation: {
    iban: "IBAN-ში შეცდომაა ან სიმბოლო აკლია.",
    swift: "SWIFT კოდი 8 ან 11 ლათინური ასოსა და ციფრისგან შედგება.",
  },
  errors: {
    HOLIDAY_IN_PAST: "ეს თარიღი უკვე გასულია.",
    TOO_MANY_HOLIDAYS: "შესაძლებელია მაქსიმუმ {{limit, integer}} მომავალი უქმე დღის შენახვა.",
  },
  financeOnly: "მათ შესაცვლელად ფინანსების როლია საჭირო.",
} satisfies Translation<typeof en>;
