import type en from "../../en/staff/imports";
import type { Translation } from "../../shape";

export default {
  errors: {
    TABLE_EMPTY: "ფაილში სტრიქონები არ არის.",
    TABLE_UNREADABLE:
      "ფაილი დაზიანებულია ან არ არის CSV ან xlsx ცხრილი. შეინახეთ CSV ან xlsx ფორმატში, პაროლის გარეშე.",
    TABLE_IS_WEB_PAGE:
      "ეს ვებგვერდია და არა ცხრილი. სავარაუდოდ, ჩამოტვირთვა ვერ მოხერხდა: ჩამოტვირთეთ ფაილი თავიდან.",
    TABLE_NO_HEADER:
      "სათაურების სტრიქონი ვერ მოიძებნა. ფაილს (Excel-ში პირველ ფურცელს) ეს სვეტები სჭირდება: {{columns}}.",
    TABLE_MISSING_COLUMNS: "ფაილს აკლია სვეტები: {{columns}}.",
    TABLE_CUT_SHORT:
      "ფაილი შუაზე წყდება სტრიქონზე {{line}}. ჩამოტვირთეთ თავიდან ან შეავსეთ ეს სტრიქონი.",
    TABLE_ROW_MALFORMED:
      "სტრიქონი {{line}}: უჯრები სათაურებს არ ემთხვევა. მოძებნეთ ზედმეტი გამყოფი ან ბრჭყალი.",
    TABLE_TOO_LONG: "ფაილში {{limit, integer}} სტრიქონზე მეტია.",
    IMPORT_NO_FILE: "დაურთეთ ლოტების ერთი ფაილი.",
    IMPORT_NO_SOURCE: "მიუთითეთ, რომელი აუქციონისაა ფაილი: A (Copart) თუ B (IAA).",
    IMPORT_WRONG_SOURCE: "ფაილში {{found}}-ის სვეტებია, არჩეულია კი {{chosen}}.",
    IMPORT_AMBIGUOUS_DATE:
      "სტრიქონი {{line}}: გაურკვეველია, „{{value}}“ დღით იწყება თუ თვით. ჩაწერეთ თარიღები ასე: 2027-01-31.",
    IMPORT_TOO_MANY_SKIPPED:
      "{{limit, integer}} სტრიქონზე მეტი გამოუსადეგარია, ამიტომ ეს ლოტების ფაილს არ ჰგავს.",
    IMPORT_TRANSFER_BROKE: "გადაცემა ფაილის დასრულებამდე შეწყდა. არცერთი ლოტი არ შეცვლილა.",
    IMPORT_TOO_LARGE: "ლოტების ფაილი მაქსიმუმ {{limitMb}} მბ შეიძლება იყოს.",
    IMPORT_FAR_SMALLER:
      "ეს სრული სია წინაზე გაცილებით მცირეა: {{lotCount, integer}}, იყო {{listedBefore, integer}}. დადასტურებამდე არცერთი ლოტი არ შეიცვლება.",
    IMPORT_OLDER:
      "ეს სრული სია უკვე იმპორტირებულზე ძველია. დადასტურებამდე არცერთი ლოტი არ შეიცვლება.",
    IMPORT_NOT_HELD: "ეს იმპორტი დადასტურებას აღარ ელოდება.",
    IMPORT_FEED_REFUSED: "წყარომ დააბრუნა HTTP {{status}}. შეამოწმეთ მისამართი და გასაღები.",
    IMPORT_FEED_UNREACHABLE: "წყაროსთან დაკავშირება ვერ მოხერხდა. მცდელობა განრიგით განმეორდება.",
    IMPORT_INTERRUPTED: "გამოქვეყნება შეწყდა. ფაილი შენახულია და იმპორტი თავისით გაგრძელდება.",
    IMPORT_STOPPED:
      "გამოქვეყნება შუა გზაზე შეჩერდა; მიზეზი სერვერის ჟურნალშია. დასასრულებლად ფაილი თავიდან ატვირთეთ.",
  },
} satisfies Translation<typeof en>;
