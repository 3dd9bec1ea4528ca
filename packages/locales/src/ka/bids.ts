import type en from "../en/bids";
import type { Translation } from "../shape";

export default {
  errors: {
    LOT_WITHDRAWN: "გამყიდველმა ეს ლოტი მოხსნა.",
    LOT_UNLISTED: "ეს ლოტი აუქციონის სიაში აღარ არის და ბიდებს აღარ იღებს.",
    LOT_NOT_SCHEDULED: "ბიდის დადება შესაძლებელი იქნება, როცა გაყიდვის თარიღი დაინიშნება.",
    BIDDING_CLOSED: "ამ ლოტზე ბიდების მიღება დასრულდა. ის გაყიდვამდე ერთი საათით ადრე წყდება.",
    BIDDING_PAUSED:
      "ბიდების დადება შეჩერებული გაქვთ. მიზეზის სანახავად გახსენით თქვენი მაქსიმალური ბიდი.",
    NO_DEPOSIT: "ბიდის დასადებად დეპოზიტია საჭირო. ჯერ შეავსეთ ბალანსი.",
    BID_NOT_IN_STEPS: "ბიდის ბიჯია {{step, usd}}.",
    BID_TOO_LOW: "მიმდინარე ბიდია {{currentBid, usd}}, ამიტომ დადეთ მინიმუმ {{lowest, usd}}.",
    BID_NOT_RAISED:
      "ამ ლოტზე თქვენი მაქსიმუმი უკვე არის {{existingMax, usd}}. მისი მხოლოდ გაზრდა შეიძლება.",
    OVER_BUYING_POWER:
      "ეს აღემატება თქვენს ბიდის ლიმიტს ({{available, usd}}). საკმარისია ბალანსს დაამატოთ {{topUp, usd}}.",
    NO_COUNTER_OFFER: "ამ ბიდზე საპასუხო შეთავაზება არ არის.",
    COUNTER_EXPIRED: "ამ შეთავაზებაზე პასუხის ვადა ამოიწურა.",
    BID_CHANGED: "ეს ბიდი ამასობაში შეიცვალა. გადახედეთ ხელახლა.",
  },
  notices: {
    outbid: {
      title: "ბიდი გადაგისწრეს",
      body: "{{car}}: თქვენი მაქსიმუმი ({{maxAmount, usd}}) აღარ ლიდერობს.",
    },
    leadingAgain: {
      title: "ისევ თქვენ ლიდერობთ",
      body: "{{car}}: მაღალი ბიდი აღარ მოქმედებს და თქვენი მაქსიმუმი ({{maxAmount, usd}}) ლიდერობს.",
    },
    won: {
      title: "მანქანა მოიგეთ",
      body: "{{car}} თქვენია, ფასი: {{price, usd}}. ინვოისის თანხაა {{total, usd}}, გადახდის ვადა: {{dueAt, dayTime}}.",
    },
    counterOffer: {
      title: "გამყიდველის საპასუხო შეთავაზება",
      body: "{{car}}: გამყიდველის ფასია {{amount, usd}}. პასუხის ვადა: {{deadline, dayTime}}.",
    },
    counterExpired: {
      title: "შეთავაზებას ვადა გაუვიდა",
      body: "{{car}}: პასუხი დროულად არ გაცემულა. {{maxAmount, usd}} თქვენს ლიმიტს დაუბრუნდა.",
    },
    bidLost: {
      title: "ეს ლოტი ვერ მოიგეთ",
      body: "{{car}}: გაყიდვა დასრულდა. {{maxAmount, usd}} თქვენს ლიმიტს დაუბრუნდა.",
    },
    bidRejected: {
      title: "აუქციონმა ბიდი არ მიიღო",
      body: "{{car}}: {{maxAmount, usd}} თქვენს ლიმიტს დაუბრუნდა. მიზეზი: {{reason}}",
    },
    raiseRejected: {
      title: "აუქციონმა გაზრდილი ბიდი არ მიიღო",
      body: "{{car}}: {{amount, usd}} არ მიიღეს, თქვენი მაქსიმუმი რჩება {{maxAmount, usd}}. მიზეზი: {{reason}}",
    },
    bidNeverPlaced: {
      title: "თქვენი ბიდი ვერ დაიდო",
      body: "{{car}}: ბიდის აუქციონზე დროულად დადება ვერ მოვასწარით, ბოდიშს გიხდით. {{maxAmount, usd}} თქვენს ლიმიტს დაუბრუნდა.",
    },
    bidLotWithdrawn: {
      title: "ლოტი მოიხსნა",
      body: "{{car}}: თქვენი ბიდი გაუქმდა. {{maxAmount, usd}} თქვენს ლიმიტს დაუბრუნდა.",
    },
    bidCancelled: {
      title: "თქვენი ბიდი გავაუქმეთ",
      body: "{{car}}: {{maxAmount, usd}} თქვენს ლიმიტს დაუბრუნდა. მიზეზი: {{reason}}",
    },
    purchaseCancelled: {
      title: "შესყიდვა გაუქმდა",
      body: "{{car}}: ინვოისი გაუქმდა, გადახდილი თანხა კი დეპოზიტზე დაგიბრუნდათ. მიზეზი: {{reason}}",
    },
    resultReversed: {
      title: "გაყიდვის შედეგი შევასწორეთ",
      body: "{{car}}: შედეგი შეცდომით ჩაიწერა და თქვენი მაქსიმუმი ({{maxAmount, usd}}) ისევ მოქმედებს. მიზეზი: {{reason}}",
    },
    bidSaleMoved: {
      title: "გაყიდვის თარიღი შეიცვალა",
      body: "{{car}}: ახალი თარიღია {{saleAt, dayTime}}. თქვენი მაქსიმუმი ({{maxAmount, usd}}) ძალაში რჩება.",
    },
    bidSalePostponed: {
      title: "გაყიდვა გადაიდო",
      body: "{{car}}: ახალი თარიღი ჯერ არ არის. თქვენი მაქსიმუმი ({{maxAmount, usd}}) ძალაში რჩება.",
    },
  },
} satisfies Translation<typeof en>;
