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
  count_one: "{{count, integer}} ლოტი",
  count_other: "{{count, integer}} ლოტი",
  star: {
    add: "რჩეულებში დამატება: {{lot}}",
    remove: "რჩეულებიდან წაშლა: {{lot}}",
    removed: "წაიშალა რჩეულებიდან",
  },
  empty: {
    title: "რჩეული ლოტები ჯერ არ გაქვთ",
    body: "დააჭირეთ ვარსკვლავს ნებისმიერ ლოტზე და ბიდების მიღების დასრულებამდე შეგახსენებთ.",
    action: "აუქციონების ნახვა",
  },
  group: {
    today: "დღეს",
    tomorrow: "ხვალ",
    thisWeek: "ამ კვირაში",
    later: "მოგვიანებით",
    noDate: "ჯერ თარიღის გარეშე",
    ended: "დასრულებული",
  },
  row: {
    closesIn: "ბიდის დადებას დარჩა {{left, duration}}",
    closed: "ბიდების მიღება დასრულდა",
    lastBid: "ბოლო ცნობილი ბიდი",
    change: "{{change, signedUsd}} დამატების შემდეგ",
    unchanged: "დამატების შემდეგ არ შეცვლილა",
    within: "თქვენს ლიმიტში ჯდება",
    beyond: "თქვენს ლიმიტს აღემატება",
    bid: "ბიდი",
    raise: "გაზრდა",
    bidOn: "ბიდის დადება: {{lot}}",
    raiseOn: "ბიდის გაზრდა: {{lot}}",
    unsent: "ჯერ არ გაგზავნილა",
    target: "თქვენი სამიზნე: {{target, usd}}",
    targetPassed: "სამიზნეს ({{target, usd}}) გადააჭარბა",
  },
  report: {
    none: "რეპორტი არ არის შეკვეთილი",
    requested: "რეპორტი მზადდება",
    ready: "რეპორტი მზადაა",
    failed: "რეპორტი ვერ მომზადდა",
  },
  note: {
    title: "ჩანაწერი და სამიზნე ფასი",
    add: "ჩანაწერის ან სამიზნის დამატება",
    edit: "ჩანაწერი და სამიზნე ფასი: {{lot}}",
    label: "პირადი ჩანაწერი",
    hint: "მას მხოლოდ თქვენ ხედავთ.",
    target: "სამიზნე ფასი",
    targetHint: "ეს ბიდი არ არის. შეგატყობინებთ, თუ ფასი მას გადააჭარბებს.",
    savedOffline: "შენახულია ამ მოწყობილობაზე. გაიგზავნება, როცა კავშირი აღდგება.",
  },
  refused: {
    title: "ვერ შეინახა: {{lot}}",
    discard: "წაშლა",
  },
  summary: {
    hint: "მიუთითეთ ლოტებს სამიზნე ფასი და ნახავთ, ყოფნის თუ არა მათ თქვენი ბიდის ლიმიტი.",
    targets_one: "{{count, integer}} სამიზნე: {{total, usd}}",
    targets_other: "{{count, integer}} სამიზნე: {{total, usd}}",
    covered: "თქვენი ბიდის ლიმიტი ყველა სამიზნეს ფარავს.",
    short: "ბიდის ლიმიტს აკლია {{short, usd}}.",
    alreadyHeld: "აქედან {{held, usd}} უკვე თქვენს აქტიურ ბიდებშია.",
    topUp: "შევსება: {{amount, usd}}",
  },
  relisted: {
    title: "იგივე მანქანა დაბრუნდა",
    where: "{{lot}}, {{auction}}, ლოტი {{lotNumber}}",
    move: "ვარსკვლავისა და ჩანაწერის გადატანა",
    open: "ახალი ლოტის ნახვა",
    moved: "გადატანილია ახალ ლოტზე",
  },
  ended: {
    clear: "გასუფთავება",
    cleared_one: "წაიშალა {{count, integer}} დასრულებული ლოტი",
    cleared_other: "წაიშალა {{count, integer}} დასრულებული ლოტი",
  },
  alerts: {
    title: "რჩეულების შეტყობინებები",
    lead: "რამდენი ხნით ადრე შეგახსენოთ ბიდების დასრულება",
    minutes: "{{count, integer}} წთ",
    hours: "{{count, integer}} სთ",
    night:
      "შეხსენება, რომელიც {{starts}}:00-დან {{ends}}:00-მდე უწევს, წინა საღამოს {{evening}}:00-ზე მოვა ({{zone}}).",
  },
  compare: {
    title: "შედარება",
    start: "შედარება",
    pick: "აირჩიეთ {{min}}-დან {{max}} ლოტამდე",
    select: "შედარება: {{lot}}",
    open: "შედარება ({{chosen}})",
    full: "ერთდროულად მაქსიმუმ {{max}} ლოტის შედარებაა შესაძლებელი.",
    tooFew: "აირჩიეთ ისინი რჩეულებში და გვერდიგვერდ ნახავთ.",
    onlyDifferences: "მხოლოდ განსხვავებები",
    differs: "განსხვავდება",
    lowest: "ყველაზე დაბალი",
    drop: "შედარებიდან ამოღება: {{lot}}",
    delivered: "ფასი ჩამოყვანით ამ ბიდზე",
    customs: "განბაჟება (სავარაუდო)",
    findings: "ისტორიაში აღმოჩენილი",
    noFindings: "ჩვენს ჩანაწერებში არაფერია",
    unavailable: "მიუწვდომელია",
    none: "არ აქვს",
  },
} satisfies Translation<typeof en>;
