import type en from "../../en/staff/reports";
import type { Translation } from "../../shape";

export default {
  queueHint: "მომლოდინე შეკვეთები, უახლოესი გაყიდვის მიხედვით.",
  empty: "აქ რეპორტები არ არის.",
  car: "ავტომობილი",
  ordered: "შეკვეთის დრო",
  findings: "მთავარი შენიშვნა",
  noSale: "გაყიდვა დაგეგმილი არ არის",
  open: "გახსნა",
  release: {
    source: "მომწოდებლის რეპორტი",
    attach: "PDF-ის მიმაგრება",
    reuse: "არსებულის გამოყენება ({{at, date}})",
    without: "გაცემა მის გარეშე",
    withoutHint: "რეპორტში ჩაიწერება, რომ ისტორიის მომწოდებელი არ შემოწმებულა.",
    held: "ამ VIN კოდზე მომწოდებლის PDF უკვე გვაქვს.",
    view: "მომწოდებლის PDF-ის ნახვა",
    file: "აირჩიეთ PDF",
    fileHint: "მაქსიმუმ {{limit, megabytes}} და {{pages}} გვერდი, პაროლის გარეშე.",
    factsHint: "გადმოიტანეთ PDF-დან მთავარი ფაქტები. მყიდველისთვის შენიშვნები მათ მიხედვით დგება.",
    readingDate: "ჩვენება {{position}}: თარიღი",
    readingMiles: "ჩვენება {{position}}: მილები",
    addReading: "ჩვენების დამატება",
    removeReading: "ჩვენების წაშლა: {{position}}",
    submit: "მყიდველისთვის გაცემა",
    done: "რეპორტი გაიცა.",
  },
  fail: {
    title: "შეკვეთის უარყოფა",
    reasons: {
      vin_unknown: "მომწოდებელი ამ VIN კოდს არ იცნობს",
      provider_unavailable: "მომწოდებელი მიუწვდომელია",
      other: "სხვა მიზეზი",
    },
    note: "განმარტება მყიდველისთვის",
    noteHint: "გამოჩნდება ისე, როგორც დაწერთ. მყიდველის ენა: {{language}}.",
    done: "მყიდველს ეცნობა.",
  },
  limit: {
    label: "რეპორტები ერთ მყიდველზე დღეში",
    hint: "ითვლება შუაღამიდან, თბილისის დროით. განმეორებითი და უარყოფილი შეკვეთები არ ითვლება.",
  },
  actions: {
    released: "გასცა რეპორტი: {{vin}}",
    failed: "უარყო რეპორტის შეკვეთა: {{vin}}",
    limitChanged: "რეპორტების დღიური ლიმიტი შეცვალა: {{dailyLimit}}",
  },
  errors: {
    REPORT_ALREADY_HANDLED: "ეს შეკვეთა უკვე გაცემული ან უარყოფილია, ამიტომ არაფერი შეცვლილა.",
    PROVIDER_PDF_ENCRYPTED:
      "ეს PDF დაშიფრულია. დაბეჭდეთ ახალ PDF-ად პაროლის გარეშე და ის მიამაგრეთ.",
    PROVIDER_PDF_TOO_LONG: "ამ PDF-ში {{pages, integer}} გვერდია. ლიმიტია {{limit, integer}}.",
    READING_IN_FUTURE: "გარბენის ერთ-ერთი ჩვენების თარიღი ({{date, date}}) მომავალშია.",
  },
  validation: {
    wholeNumber: "შეიყვანეთ მთელი რიცხვი.",
    attachOrReuse: "ან ახალი PDF მიამაგრეთ, ან არსებული გამოიყენეთ.",
  },
  newestFirst: "უახლესი შეკვეთები თავშია.",
  progress: {
    rendering: "გაცემულია, PDF მზადდება",
    renderFailed: "PDF ვერ შეიქმნა. გაეცით ხელახლა, სხვა ფაილით ან მის გარეშე.",
  },
} satisfies Translation<typeof en>;
