import type en from "../../en/staff/cars";
import type { Translation } from "../../shape";

export default {
  search: "ავტომობილი, VIN, ლოტი ან მყიდველი",
  empty: "ავტომობილი ვერ მოიძებნა. ავტომობილი აქ ბიდის მოგებისას ჩნდება.",
  stage: "ეტაპი",
  titleStatus: "ტაიტლის სტატუსი",
  select: "მონიშვნა: {{car}}",
  selectHint: "მონიშნეთ კონტეინერის ავტომობილები, რომ ყველას ერთი მოვლენა დაემატოს.",
  addEvent: "მოვლენის დამატება",
  eventAdded: "მოვლენა დაემატა",
  place: "ადგილი",
  when: "როდის",
  whenHint: "თუ ახლახან მოხდა, დრო ცარიელი დატოვეთ.",
  note: "შენიშვნა მყიდველისთვის",
  removeEvent: "მოვლენის წაშლა: „{{stage}}“",
  removeFile: "წაშლა: {{name}}",
  removeWarning: "მყიდველი მას ვეღარ ნახავს.",
  addPhotos: "ფოტოების დამატება",
  addDocument: "დოკუმენტის დამატება",
  documentName: "დოკუმენტის სახელი",
  documentKind: "სახეობა",
  errors: {
    CAR_EVENT_IN_FUTURE:
      "მოვლენის თარიღი მომავალში ვერ იქნება. მოსალოდნელი თარიღი შენიშვნაში მიუთითეთ.",
    CAR_EVENT_FIXED: "მოგება და გადახდა ქრონოლოგიიდან არ იშლება.",
    CAR_RECORD_FULL: "{{car}}: ასეთი ჩანაწერების ლიმიტია {{limit}}. ჯერ რომელიმე წაშალეთ.",
    CAR_PHOTO_FIXED: "აუქციონიდან დაკოპირებული ფოტოები მტკიცებულებაა და არ იშლება.",
  },
  actions: {
    eventAdded: "დაამატა მოვლენა — {{car}}: {{place}}",
    eventRemoved: "წაშალა მოვლენა — {{car}}: {{place}}",
    title: {
      pending: "ტაიტლი მონიშნა მოლოდინში მყოფად — {{car}}",
      received: "ტაიტლი მონიშნა მიღებულად — {{car}}",
      sent: "ტაიტლი მონიშნა გაგზავნილად — {{car}}",
    },
    photosAdded: "დაამატა ფოტოები — {{car}}",
    documentAdded: "დაამატა დოკუმენტი — {{car}}: {{name}}",
    fileRemoved: "წაშალა ფოტო ან დოკუმენტი — {{car}}",
  },
  chooseStage: "აირჩიეთ ეტაპი.",
} satisfies Translation<typeof en>;
