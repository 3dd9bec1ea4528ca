import type en from "../en/cars";
import type { Translation } from "../shape";

export default {
  subtitle: "აუქციონიდან თქვენამდე",
  emptyTitle: "ავტომობილები ჯერ არ გაქვთ",
  emptyBody: "როცა ლოტს მოიგებთ, ავტომობილი აქ გამოჩნდება ფოტოებით, დოკუმენტებითა და მდებარეობით.",
  findCar: "ავტომობილის ძებნა",
  car: "ავტომობილი",
  location: "მიმდინარე მდებარეობა",
  since: "თარიღი: {{at, date}}",
  timeline: "ქრონოლოგია",
  photos: "ფოტოები",
  documents: "ტაიტლი და დოკუმენტები",
  noDocuments: "დოკუმენტები აქ გამოჩნდება, როგორც კი მივიღებთ.",
  listing: "აუქციონის მონაცემები",
  wonOn: "მოგების თარიღი",
  price: "მოგების ფასი",
  cancelled: "ეს შესყიდვა გაუქმდა: {{at, date}}.",
  stage: {
    won: "მოგებულია",
    paid: "გადახდილია",
    picked_up: "აუქციონიდან აყვანილია",
    at_us_port: "აშშ-ის პორტშია",
    on_vessel: "გემზეა",
    at_destination_port: "დანიშნულების პორტშია",
    delivered: "ჩაბარებულია",
  },
  titleStatus: {
    pending: "ველოდებით ტაიტლს",
    received: "ტაიტლი მიღებულია",
    sent: "ტაიტლი გამოგზავნილია",
  },
  group: {
    auction: "აუქციონი",
    pickup: "აყვანა",
    port: "პორტი",
    delivery: "ჩაბარება",
  },
  photosAt: {
    auction: "აუქციონის ფოტოები",
    pickup: "აყვანის ფოტოები",
    port: "პორტის ფოტოები",
    delivery: "ჩაბარების ფოტოები",
  },
  documentKind: {
    title: "ტაიტლი",
    bill_of_sale: "ნასყიდობის აქტი",
    bill_of_lading: "კონოსამენტი",
    customs: "საბაჟო დეკლარაცია",
    other: "სხვა დოკუმენტი",
  },
  errors: {
    CAR_NOT_FOUND: "ეს ავტომობილი თქვენს ავტომობილებში არ არის.",
    CAR_CANCELLED: "შესყიდვა გაუქმებულია: {{car}}.",
  },
  notices: {
    carStage: {
      picked_up: {
        title: "ავტომობილი აუქციონიდან აყვანილია",
        body: "{{car}}: {{place}}",
      },
      at_us_port: {
        title: "ავტომობილი აშშ-ის პორტშია",
        body: "{{car}}: {{place}}",
      },
      on_vessel: {
        title: "ავტომობილი გემზეა",
        body: "{{car}}: {{place}}",
      },
      at_destination_port: {
        title: "ავტომობილი დანიშნულების პორტშია",
        body: "{{car}}: {{place}}",
      },
      delivered: {
        title: "ავტომობილი ჩაბარებულია",
        body: "{{car}}: {{place}}",
      },
    },
    carTitle: {
      received: {
        title: "ტაიტლი მიღებულია",
        body: "{{car}}: ტაიტლი ჩვენთანაა.",
      },
      sent: {
        title: "ტაიტლი გამოგზავნილია",
        body: "{{car}}: ტაიტლი გზაშია.",
      },
    },
    carPhotos: {
      title: "ახალი ფოტოები",
      body: "{{car}}: დაემატა ფოტოები.",
    },
    carDocument: {
      title: "ახალი დოკუმენტი",
      body: "{{car}}: {{name}}",
    },
  },
} satisfies Translation<typeof en>;
