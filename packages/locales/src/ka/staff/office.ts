import type en from "../../en/staff/office";
import type { Translation } from "../../shape";

export default {
  waiting: "გელოდებათ",
  nothingWaiting: "არაფერი გელოდებათ",
  since: "დაწყებული: {{at, dayTime}}",
  queues: {
    toPlace: "დასადები ბიდები",
    toRelay: "გადასაცემი პასუხები შეთავაზებებზე",
    toRecord: "ვაჭრობები შედეგის გარეშე",
    payments: "დასადასტურებელი გადახდები",
    rates: "შესაყვანი ტარიფები",
    imports: "დასადასტურებელი ლოტების ფაილები",
    reports: "გასაცემი რეპორტები",
    claims: "საპასუხო პრეტენზიები",
    noShipping: "შენაძენები, რომლებსაც ტრანსპორტირება აკლია",
    overdue: "ვადაგადაცილებული ინვოისები",
  },
  findBuyer: "სახელი, ელფოსტა, ტელეფონი ან გადარიცხვის კოდი",
  joined: "დარეგისტრირდა",
  deposit: "დეპოზიტი",
  recordsOf: "ეს მყიდველი: {{page}}",
  who: "ვინ",
  what: "რა",
  logEmpty: "მოქმედებები ჯერ არ არის",
  addStaff: "თანამშრომლის დამატება",
  roles: "როლები",
  noRoles: "როლის გარეშე ანგარიში ჩვეულებრივი მყიდველისაა.",
  role: {
    operator: "ოპერატორი",
    finance: "ფინანსები",
    admin: "ადმინისტრატორი",
  },
  roleDetail: {
    operator: "ბიდები, ლოტები, ავტომობილები, რეპორტები და პრეტენზიები. ეს ყველა როლს შეუძლია.",
    finance: "ადასტურებს, აბრუნებს და აკორექტირებს თანხებს.",
    admin: "ამატებს თანამშრომლებს და ანიჭებს როლებს.",
  },
  actions: {
    rolesSet: "მიანიჭა როლები: {{email}} ({{roles}})",
    removed: "ამოიღო თანამშრომლებიდან: {{email}}",
  },
  errors: {
    LAST_ADMIN: "ერთი ადმინისტრატორი მაინც უნდა დარჩეს.",
  },
} satisfies Translation<typeof en>;
