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
  },
} satisfies Translation<typeof en>;
