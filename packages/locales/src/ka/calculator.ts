import type en from "../en/calculator";
import type { Translation } from "../shape";

export default {
  line: {
    bid: "ბიდი",
    auctionFee: "აუქციონის მოსაკრებელი",
    inland: "შიდა ტრანსპორტირება",
    ocean: "საზღვაო გადაზიდვა",
    buffer: "მომსახურების რეზერვი",
  },
  errors: {
    NO_QUOTE:
      "ფასს ვერ ვითვლით: ამ ტიპის ავტომობილისთვის შტატიდან {{usState}} ტრანსპორტირების ტარიფი არ გვაქვს.",
    TOO_MANY_QUOTES:
      "შეგიძლიათ შეინახოთ {{limit, integer}} გაანგარიშება. ახლის შესანახად ერთი წაშალეთ.",
  },
  feePart: {
    buyer: "მყიდველის მოსაკრებელი",
    internet: "ონლაინ ბიდის მოსაკრებელი",
    gate: "გეითის მოსაკრებელი",
    service: "მომსახურების მოსაკრებელი",
    environmental: "გარემოსდაცვითი საფასური",
    title: "ტაიტლის მოსაკრებელი",
    other: "სხვა მოსაკრებლები",
  },
  validation: {
    modelYear: "შეიყვანეთ ოთხნიშნა წელი, მაგალითად 2021.",
    engineSize: "შეიყვანეთ ლიტრი (მაგ. 2,5) ან სმ³ (მაგ. 2487).",
  },
} satisfies Translation<typeof en>;
