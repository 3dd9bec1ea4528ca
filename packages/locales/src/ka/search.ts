import type en from "../en/search";
import type { Translation } from "../shape";

export default {
  errors: {
    BAD_CURSOR: "შედეგების ეს გვერდი აღარ არის ხელმისაწვდომი. მოძებნეთ თავიდან.",
    SEARCH_IS_EMPTY: "ძიების შენახვამდე ჩაწერეთ რამე ან აირჩიეთ ფილტრი.",
    TOO_MANY_SAVED_SEARCHES:
      "შეგიძლიათ შეინახოთ მაქსიმუმ {{limit, integer}} ძიება. ჯერ წაშალეთ ერთ-ერთი.",
  },
  validation: {
    queryTooLong: "ძიება შეიძლება შეიცავდეს მაქსიმუმ 200 სიმბოლოს.",
  },
  notices: {
    newMatches: {
      title: "ახალი ლოტები: „{{name}}“",
      body: "თქვენს შენახულ ძიებას ემთხვევა {{count, integer}} ახალი ლოტი.",
    },
  },
} satisfies Translation<typeof en>;
