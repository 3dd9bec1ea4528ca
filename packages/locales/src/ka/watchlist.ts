import type en from "../en/watchlist";
import type { Translation } from "../shape";

export default {
  title: "რჩეულები",
  errors: {
    WATCHLIST_FULL:
      "რჩეულების სია სავსეა: მასში {{limit, integer}} ლოტი ეტევა. წაშალეთ რომელიმე ან გაასუფთავეთ დასრულებული ლოტები.",
    NOT_THE_SAME_CAR: "ვარსკვლავის გადატანა მხოლოდ იმავე VIN კოდის სხვა ლოტზე შეიძლება.",
    UNKNOWN_TIME_ZONE: "„{{timeZone}}“ უცნობი სასაათო სარტყელია.",
  },
  validation: {
    watchNoteTooLong: "ჩანაწერი მაქსიმუმ 500 სიმბოლოს შეიძლება შეიცავდეს.",
    watchLeadTime: "აირჩიეთ ერთ-ერთი შემოთავაზებული დრო.",
  },
  notices: {
    watchClosing: {
      title: "ბიდების მიღება მალე სრულდება",
      body: "{{lot}}: ბიდის დადების ბოლო ვადაა {{closesAt, dayTime}}.",
    },
    watchSaleSet: {
      title: "გაყიდვის თარიღი დაინიშნა",
      body: "{{lot}} გაიყიდება: {{saleAt, dayTime}}.",
    },
    watchSaleMoved: {
      title: "გაყიდვის თარიღი შეიცვალა",
      body: "{{lot}}: ახალი თარიღია {{saleAt, dayTime}}.",
    },
    watchSalePostponed: {
      title: "გაყიდვა გადაიდო",
      body: "{{lot}}: გაყიდვის თარიღი ჯერ არ არის. შეგატყობინებთ, როცა დაინიშნება.",
    },
    watchPrice: {
      title: "ფასმა თქვენს სამიზნეს გადააჭარბა",
      body: "{{lot}}: მიმდინარე ბიდია {{currentBid, usd}}, თქვენი სამიზნე ფასი კი {{target, usd}}.",
    },
    watchUnlisted: {
      title: "ლოტი აუქციონზე აღარ არის",
      body: "{{lot}} აუქციონის სიაში აღარ ჩანს. დატოვეთ რჩეულებში და შეგატყობინებთ, თუ დაბრუნდება.",
    },
    watchListedAgain: {
      title: "ლოტი ისევ აუქციონზეა",
      body: "{{lot}} იმავე ლოტის ნომრით დაბრუნდა.",
    },
    watchRelisted: {
      title: "იგივე მანქანა დაბრუნდა",
      body: "{{lot}} ახალი ლოტით იყიდება: {{auction}}, {{lotNumber}}. გადაიტანეთ მასზე ვარსკვლავი და ჩანაწერი.",
    },
  },
} satisfies Translation<typeof en>;
