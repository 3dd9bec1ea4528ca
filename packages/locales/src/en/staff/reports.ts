export default {
  queueHint: "Orders that are waiting, soonest sale first.",
  empty: "No reports here.",
  car: "Car",
  ordered: "Ordered",
  findings: "Worst finding",
  noSale: "No sale ahead",
  open: "Open",
  release: {
    source: "Provider's report",
    attach: "Attach a PDF",
    reuse: "Reuse the one from {{at, date}}",
    without: "Release without it",
    withoutHint: "The report will say that no history provider was checked.",
    held: "We already hold a provider's PDF for this VIN.",
    view: "View the provider's PDF",
    file: "Choose the PDF",
    fileHint: "Up to {{limit, megabytes}} and {{pages}} pages, with no password.",
    factsHint: "Copy the key facts from the PDF. They feed the findings that the buyer reads.",
    readingDate: "Date of reading {{position}}",
    readingMiles: "Miles at reading {{position}}",
    addReading: "Add a reading",
    removeReading: "Remove reading {{position}}",
    submit: "Release to the buyer",
    done: "The report was released.",
  },
  fail: {
    title: "Fail this order",
    reasons: {
      vin_unknown: "The provider does not know this VIN",
      provider_unavailable: "The provider is unavailable",
      other: "Another reason",
    },
    note: "Note to the buyer",
    noteHint: "Shown as you type it. The buyer's language: {{language}}.",
    done: "The buyer was told.",
  },
  limit: {
    label: "Reports per buyer per day",
    hint: "Counted from midnight in Tbilisi. Repeats and failed orders do not count.",
  },
  actions: {
    released: "Released the report on {{vin}}",
    failed: "Failed the report on {{vin}}",
    limitChanged: "Set the daily limit of reports to {{dailyLimit}}",
  },
  errors: {
    REPORT_ALREADY_HANDLED:
      "This order has already been released or failed, so nothing was changed.",
    PROVIDER_PDF_ENCRYPTED:
      "This PDF is encrypted. Print it to a new PDF without a password and attach that.",
    PROVIDER_PDF_TOO_LONG:
      "This PDF has {{pages, integer}} pages. The limit is {{limit, integer}}.",
    READING_IN_FUTURE: "An odometer reading is dated {{date, date}}, which is in the future.",
  },
  validation: {
    wholeNumber: "Enter a whole number.",
    attachOrReuse: "Attach a PDF or reuse one, not both.",
  },
  newestFirst: "Newest first.",
  progress: {
    rendering: "Released; the PDF is being made",
    renderFailed: "The PDF could not be made. Release it again, with another file or none.",
  },
};
