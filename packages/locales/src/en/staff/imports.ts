export default {
  errors: {
    TABLE_EMPTY: "The file has no rows.",
    TABLE_UNREADABLE:
      "The file is damaged, or is not a CSV or xlsx table. Save it as CSV or xlsx, without a password.",
    TABLE_IS_WEB_PAGE:
      "This is a web page, not a table. The download probably failed: download the file again.",
    TABLE_NO_HEADER:
      "No header row was found. The file (in a workbook, its first sheet) needs these columns: {{columns}}.",
    TABLE_MISSING_COLUMNS: "The file lacks these columns: {{columns}}.",
    TABLE_CUT_SHORT:
      "The file breaks off in the middle of line {{line}}. Download it again, or complete that line.",
    TABLE_ROW_MALFORMED:
      "The cells of line {{line}} do not line up with the header. Look for an extra separator or quote.",
    TABLE_TOO_LONG: "The file has more than {{limit, integer}} rows.",
    IMPORT_NO_FILE: "Attach one lot file.",
    IMPORT_NO_SOURCE: "Say which auction the file is from: A (Copart) or B (IAA).",
    IMPORT_WRONG_SOURCE: "This file has {{found}}'s columns, but {{chosen}} was chosen.",
    IMPORT_AMBIGUOUS_DATE:
      "Line {{line}}: “{{value}}” could be day first or month first. Write the dates as 2027-01-31.",
    IMPORT_TOO_MANY_SKIPPED:
      "More than {{limit, integer}} rows cannot be used, so this does not look like a lot file.",
    IMPORT_TRANSFER_BROKE: "The transfer broke off before the end of the file. No lot was changed.",
    IMPORT_TOO_LARGE: "A lot file can be at most {{limitMb}} MB.",
    IMPORT_FAR_SMALLER:
      "This full listing is far smaller than the last: {{lotCount, integer}} against {{listedBefore, integer}}. No lot changes until it is confirmed.",
    IMPORT_OLDER:
      "This full listing is older than one already imported. No lot changes until it is confirmed.",
    IMPORT_NOT_HELD: "This import is no longer waiting for confirmation.",
    IMPORT_FEED_REFUSED: "The feed answered with HTTP {{status}}. Check its address and key.",
    IMPORT_FEED_UNREACHABLE: "The feed could not be reached. It will be tried again on schedule.",
    IMPORT_INTERRUPTED:
      "Publishing was interrupted. The file is safe, and the import will go on by itself.",
    IMPORT_STOPPED:
      "Publishing stopped part of the way; the server's log has the cause. Import the file again to finish it.",
    IMPORT_WORKBOOK_TOO_LARGE: "This workbook is too large to read. Save it as CSV.",
  },
  actions: {
    imported: "Uploaded the lot file {{fileName}}",
    confirm: "Confirmed a full listing (lots: {{lotCount, integer}})",
    discard: "Discarded a full listing (lots: {{lotCount, integer}})",
  },
  skip: {
    vehicleType: "This vehicle type is not a car, van or motorcycle: {{value}}",
    country: "The car is in Canada or another country outside the US: {{value}}",
    state: "“{{value}}” is not a US state",
    malformed: "The cells do not line up with the header: look for an extra separator or quote",
    lotNumber: "“{{value}}” is not a lot number",
    duplicate: "The same lot is already on line {{value}}",
    otherSource: "The row belongs to the other auction: {{value}}",
    year: "“{{value}}” is not a model year",
    make: "The make is missing",
    saleDate: "The sale date “{{value}}” cannot be read: write it as 2027-01-31",
    saleTime: "“{{value}}” gives no time of sale: add one, such as 16:30",
    timeZone: "The time zone “{{value}}” is not known: use one such as EST or UTC",
    price: "The bid “{{value}}” is unclear: write plain digits, such as 3000",
    odometer: "The odometer “{{value}}” is unclear: write plain digits, such as 45000",
    outdated: "A newer row for this lot has already been imported",
    numberTaken:
      "This lot number belongs to another car ({{value}}), which has bids, is watched or is a sample",
  },
  auction: "Auction",
  file: "File",
  full: "Full listing",
  line: "Line",
  whySkipped: "Why it was skipped",
  skippedRows: "Skipped rows",
  history: "History",
  empty: "No imports here yet. Choose a file above to bring lots in.",
  feeds: "Fetched every {{minutes}} min: {{auctions}}",
  noFeeds: "No scheduled feed is set up, so lots come in only from here or by command.",
  origin: {
    upload: "Uploaded",
    command: "By command",
    feed: "Scheduled",
  },
  status: {
    held: "Needs confirming",
    publishing: "Publishing",
    done: "Imported",
    failed: "Failed",
    discarded: "Discarded",
  },
  count: {
    added: "Added",
    updated: "Updated",
    unchanged: "Unchanged",
    unlisted: "No longer listed",
    skipped: "Skipped",
  },
  upload: {
    title: "Import a file",
    hint: {
      A: "Copart's sales data, as CSV or xlsx, up to {{limitMb}} MB.",
      B: "A CSV or xlsx table of up to {{limitMb}} MB, with at least the columns stockNumber, year, make, model and locationState.",
    },
    choose: "Choose a file",
    fullHint:
      "This auction's lots that are not in the file become “no longer listed”. Their bids stay.",
    start: "Import",
    sending: "Uploading",
    working:
      "Checking and publishing the file. You can leave this page: the result will be in the history.",
    done: "Imported {{fileName}}",
    summary:
      "{{added, integer}} added, {{updated, integer}} updated, {{unchanged, integer}} unchanged, {{unlisted, integer}} no longer listed, {{skippedCount, integer}} skipped",
  },
  held: {
    confirm: "Publish anyway",
    discard: "Discard the file",
    confirmEffect:
      "Every {{auction}} lot that is not in this file will leave search as “no longer listed”. Bids stay, and a later file can list the lots again.",
    discardEffect: "The file will not be imported, and {{auction}} lots stay as they are.",
  },
  skipKind: {
    vehicleType: "Not a car",
    country: "Outside the US",
    state: "State",
    malformed: "Broken row",
    lotNumber: "Lot number",
    duplicate: "Repeated",
    otherSource: "Other auction",
    year: "Year",
    make: "Make",
    saleDate: "Sale date",
    saleTime: "Sale time",
    timeZone: "Time zone",
    price: "Bid",
    odometer: "Odometer",
    outdated: "Out of date",
    numberTaken: "Number in use",
  },
};
