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
    PHOTO_GONE: "ეს ფოტო მოწყობილობაზე აღარ არის. წაშალეთ და ხელახლა დაამატეთ.",
  },
  photo: "ფოტო",
  camera: "ფოტოს გადაღება",
  library: "ფოტოს არჩევა",
  preparing: "ფოტოები მზადდება",
  uploading: "ფოტო {{position}} იტვირთება",
  uploaded: "ფოტო {{position}} ატვირთულია",
  failed: "ფოტო {{position}} ვერ აიტვირთა",
  retry: "ხელახლა: ფოტო {{position}}",
  retryShort: "ხელახლა",
  remove: "წაშლა: ფოტო {{position}}",
  needsAccess:
    "დანართებისთვის საჭიროა წვდომა კამერაზე ან ფოტოებზე. გაგზავნა მათ გარეშეც შეგიძლიათ.",
  openSettings: "პარამეტრების გახსნა",
  unreadable:
    "{{name}} დაზიანებულია ან ეს მოწყობილობა ამ ფორმატს ვერ კითხულობს. სცადეთ JPEG ან PNG.",
  pickFailed: "ფოტო ვერ დაემატა. აირჩიეთ JPEG, PNG ან WebP სურათი.",
  photoOf: "{{label}}: ფოტო {{position}} / {{total}}",
  previous: "{{label}}: წინა ფოტო",
  next: "{{label}}: შემდეგი ფოტო",
  fullSize: "სრული ზომით გახსნა",
} satisfies Translation<typeof en>;
