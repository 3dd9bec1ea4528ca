import type en from "../en/office";
import type { Translation } from "../shape";

export default {
  deleteAccount: "ანგარიშის წაშლა",
  deleteForGood: "სამუდამოდ წაშლა",
  deleteExplained:
    "წაიშლება თქვენი სახელი, ტელეფონი, ელფოსტა, რჩეულები, შენახული ძებნები და გათვლები. გადახდების, შესყიდვებისა და პრეტენზიების ჩანაწერები აღრიცხვისთვის რჩება. ამის გაუქმება შეუძლებელია.",
  errors: {
    ACCOUNT_IS_STAFF: "ეს თანამშრომლის ანგარიშია. ჯერ ადმინისტრატორმა უნდა მოხსნას როლები.",
    ACCOUNT_HAS_BIDS: "გაქვთ აქტიური ბიდები. დაელოდეთ ვაჭრობის დასრულებას.",
    ACCOUNT_HAS_INVOICES: "გაქვთ გადაუხდელი ინვოისი. ჯერ გადაიხადეთ.",
    ACCOUNT_HAS_MONEY: "დეპოზიტზე ჯერ კიდევ გაქვთ თანხა. ჯერ მოითხოვეთ დაბრუნება საფულეში.",
    ACCOUNT_HAS_CARS: "თქვენი ავტომობილი ჯერ კიდევ გზაშია.",
    ACCOUNT_HAS_CLAIMS: "გაქვთ ღია პრეტენზია. დაელოდეთ პასუხს.",
  },
} satisfies Translation<typeof en>;
