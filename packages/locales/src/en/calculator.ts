export default {
  line: {
    bid: "Bid",
    auctionFee: "Auction fee",
    inland: "Inland transport",
    ocean: "Ocean freight",
    buffer: "Service buffer",
  },
  errors: {
    NO_QUOTE: "No quote: a shipping rate from {{usState}} is missing for this type of vehicle.",
    TOO_MANY_QUOTES: "You can keep {{limit, integer}} quotes. Remove one to save another.",
  },
  feePart: {
    buyer: "Buyer fee",
    internet: "Internet bid fee",
    gate: "Gate fee",
    service: "Service fee",
    environmental: "Environmental fee",
    title: "Title fee",
    other: "Other fees",
  },
  validation: {
    modelYear: "Enter a four-digit year, such as 2021.",
    engineSize: "Enter litres, such as 2.5, or cm³, such as 2487.",
  },
};
