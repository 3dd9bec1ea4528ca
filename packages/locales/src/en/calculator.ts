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
  },
};
