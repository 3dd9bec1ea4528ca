import type en from "../../en/staff/bids";
import type { Translation } from "../../shape";

export default {
  errors: {
    NO_OPEN_BID: "ამ ლოტზე ჩვენს არცერთ მყიდველს არ აქვს მოქმედი ბიდი.",
    WIN_ABOVE_MAX: "მოგების ფასი ვერ იქნება მყიდველის მაქსიმუმზე ({{maxAmount, usd}}) მეტი.",
    RESULT_ALREADY_RECORDED: "ამ ლოტს შედეგი უკვე აქვს. თუ მცდარია, ჯერ გააუქმეთ.",
    NO_RESULT_TO_REVERSE: "ამ ლოტს გასაუქმებელი შედეგი არ აქვს.",
    MOMENT_PASSED: "ეს დრო უკვე გასულია.",
  },
  actions: {
    placed: "დადო მაქსიმუმი {{maxAmount, usd}}: {{car}} ({{lotId}})",
    rejected: "აუქციონმა არ მიიღო {{maxAmount, usd}}: {{car}} ({{lotId}}). {{reason}}",
    cancelled: "გააუქმა ბიდი: {{car}} ({{lotId}}). {{reason}}",
    relayed: "მყიდველის პასუხი გადასცა გამყიდველს: {{car}} ({{lotId}})",
    saleDate: "დანიშნა გაყიდვა: {{car}} ({{lotId}}), {{saleAt, dateTime}}",
    price: "ჩაწერა ფასი {{currentBid, usd}}: {{car}} ({{lotId}})",
    withdrawn: "ლოტი მოხსნილად მონიშნა: {{car}} ({{lotId}})",
    won: "ჩაწერა მოგება: {{car}} ({{lotId}}), {{amount, usd}}",
    lost: "ჩაწერა წაგება: {{car}} ({{lotId}})",
    counter: "ჩაწერა საპასუხო შეთავაზება {{amount, usd}}: {{car}} ({{lotId}})",
    mistake: "გააუქმა შედეგი: {{car}} ({{lotId}}). {{reason}}",
    default: "გააუქმა გადაუხდელი შესყიდვა: {{car}} ({{lotId}}). {{reason}}",
  },
  mail: {
    unplaced: {
      subject: "გაყიდვამდე დასადები ბიდები",
      body: "ეს გაყიდვები ახლოვდება, მყიდველების მაქსიმუმები კი დადებულად არ არის მონიშნული:",
    },
    noResult: {
      subject: "გაყიდვები შედეგის გარეშე",
      body: "ეს გაყიდვები ჩატარდა. ბიდები ლიმიტს იკავებს, სანამ შედეგს არ ჩაწერთ:",
    },
    accepted: {
      subject: "მყიდველი შეთავაზებას დათანხმდა",
      body: "დაეთანხმეთ ამ შეთავაზებას აუქციონზე, სანამ ვადა გაუვა:",
    },
    declined: {
      subject: "მყიდველმა შეთავაზება უარყო",
      body: "უარყავით ეს შეთავაზება აუქციონზე:",
    },
    needsShipping: {
      subject: "ინვოისს ტრანსპორტირება აკლია",
      body: "ამ მანქანისთვის ტრანსპორტირების ტარიფი არ იყო, ამიტომ ინვოისში მხოლოდ ფასი და აუქციონის მოსაკრებელია. დაამატეთ ტრანსპორტირება:",
    },
  },
} satisfies Translation<typeof en>;
