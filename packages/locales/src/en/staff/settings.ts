export default {
  bank: "Bank details",
  bankHint: "Buyers see them on Top up and on every unpaid invoice.",
  bankMissing: "Buyers cannot pay until you enter these.",
  address: "Address",
  holidays: "Holidays",
  holidaysHint:
    "They do not count toward an invoice's 3 business days. Invoices already issued keep their due time.",
  noHolidays: "No coming holidays",
  day: "Date",
  name: "Name (optional)",
  addHoliday: "Add holiday",
  removeHoliday: "Remove {{day, date}}",
  actions: {
    bankChanged: "Set the bank account to {{iban}} ({{beneficiary}})",
    holidayAdded: "Added the holiday {{day, date}}",
    holidayRemoved: "Removed the holiday {{day, date}}",
  },
  validation: {
    iban: "This IBAN has a typo or a missing character.",
    swift: "A SWIFT code has 8 or 11 Latin letters and digits.",
  },
  errors: {
    HOLIDAY_IN_PAST: "This date has passed.",
    TOO_MANY_HOLIDAYS: "At most {{limit, integer}} coming holidays can be kept.",
  },
  financeOnly: "Changing these needs the finance role.",
};
