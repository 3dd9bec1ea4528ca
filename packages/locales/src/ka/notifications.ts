import type en from "../en/notifications";
import type { Translation } from "../shape";

export default {
  "new": "ახალი",
  unread_one: "{{count, integer}} ახალი",
  unread_other: "{{count, integer}} ახალი",
  markAllRead: "ყველას წაკითხულად მონიშვნა",
  empty: "შეტყობინებები ჯერ არ არის",
  emptyText: "აქ გამოჩნდება სიახლეები თქვენს ბიდებზე, გადახდებზე, ავტომობილებსა და რეპორტებზე.",
  refused:
    "ამ აპლიკაციისთვის შეტყობინებები გამორთულია, ამიტომ შეიძლება ვერ გაიგოთ, რომ ბიდი გადაგისწრეს. სიები მაინც განახლდება.",
  openSettings: "სისტემის პარამეტრების გახსნა",
  phoneOnly:
    "ფუშ-შეტყობინებები ტელეფონის აპლიკაციაში მოდის. აქ სიახლეები ჩანს, სანამ გვერდი გახსნილია.",
  types: {
    outbid: "ბიდი გადაგისწრეს",
    won: "ავტომობილის მოგება",
    payment: "გადახდები",
    reportReady: "რეპორტი მზადაა",
    counterOffer: "საპასუხო შეთავაზებები",
    bidUpdate: "ბიდების სხვა სიახლეები",
    carUpdate: "ტრანსპორტირების სიახლეები",
    claimReply: "პასუხები პრეტენზიებზე",
    savedSearch: "ახალი ლოტები შენახული ძებნით",
    watchClosing: "რჩეულები: ბიდების მიღება მალე სრულდება",
    watchSaleDate: "რჩეულები: თარიღი დაინიშნა ან შეიცვალა",
    watchPrice: "რჩეულები: ფასი სამიზნეს გადასცდა",
    watchUnlisted: "რჩეულები: ლოტი სიაში აღარ არის",
    watchRelisted: "რჩეულები: იგივე ავტომობილი დაბრუნდა",
  },
} satisfies Translation<typeof en>;
