import type en from "../en/media";
import type { Translation } from "../shape";

export default {
  errors: {
    FILE_EMPTY: "ფაილი ცარიელია. აირჩიეთ სხვა.",
    FILE_DAMAGED: "ფაილი დაზიანებული ან არასრულია. აირჩიეთ სხვა.",
    FILE_NOT_PHOTO: "ეს ფაილი ფოტო არ არის. აირჩიეთ JPEG, PNG ან WebP სურათი.",
    FILE_NOT_PDF: "ეს ფაილი PDF არ არის.",
    PHOTO_IS_HEIC: "ფოტო HEIC ფორმატშია. შეინახეთ JPEG-ად და ხელახლა დაამატეთ.",
    PHOTO_TOO_LARGE: "ფოტოს მაქსიმალური ზომაა {{limit, megabytes}}.",
    PHOTO_TOO_MANY_PIXELS: "ფოტო არ უნდა აღემატებოდეს {{megapixels}} მეგაპიქსელს.",
    PDF_TOO_LARGE: "PDF-ის მაქსიმალური ზომაა {{limit, megabytes}}.",
    UPLOAD_QUOTA_FULL:
      "ატვირთული ფაილების ლიმიტი ({{limit, megabytes}}) ამოიწურა. ტექსტის გაგზავნა კვლავ შეგიძლიათ.",
    UPLOAD_NOT_FOUND:
      "დანართი {{position}} თქვენს ატვირთულ ფაილებში არ არის. წაშალეთ და ხელახლა დაამატეთ.",
  },
} satisfies Translation<typeof en>;
