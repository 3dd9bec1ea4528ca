export default {
  errors: {
    NO_OPEN_BID: "None of our buyers has an open bid on this lot.",
    WIN_ABOVE_MAX: "A win cannot be above the buyer's max of {{maxAmount, usd}}.",
    RESULT_ALREADY_RECORDED: "This lot already has a result. Reverse it first if it is wrong.",
    NO_RESULT_TO_REVERSE: "This lot has no such result to reverse.",
    MOMENT_PASSED: "That time has already passed.",
  },
  actions: {
    placed: "Placed a max of {{maxAmount, usd}} on {{car}} ({{lotId}})",
    rejected:
      "Recorded that the auction rejected {{maxAmount, usd}} on {{car}} ({{lotId}}): {{reason}}",
    cancelled: "Cancelled a bid on {{car}} ({{lotId}}): {{reason}}",
    relayed: "Passed the buyer's answer to the seller of {{car}} ({{lotId}})",
    saleDate: "Set the sale of {{car}} ({{lotId}}) to {{saleAt, dateTime}}",
    price: "Recorded a price of {{currentBid, usd}} for {{car}} ({{lotId}})",
    withdrawn: "Marked {{car}} ({{lotId}}) withdrawn",
    won: "Recorded a win of {{car}} ({{lotId}}) at {{amount, usd}}",
    lost: "Recorded {{car}} ({{lotId}}) as lost",
    counter: "Recorded a counter-offer of {{amount, usd}} for {{car}} ({{lotId}})",
    mistake: "Reversed the result of {{car}} ({{lotId}}): {{reason}}",
    default: "Cancelled the defaulted purchase of {{car}} ({{lotId}}): {{reason}}",
  },
  mail: {
    unplaced: {
      subject: "Bids to place before the sale",
      body: "These sales are near, and the buyers' maxes are not marked as placed:",
    },
    noResult: {
      subject: "Sales with no result",
      body: "These sales have passed. Their bids hold buying power until you record a result:",
    },
    accepted: {
      subject: "A buyer accepted a counter-offer",
      body: "Accept this offer at the auction before it runs out:",
    },
    declined: {
      subject: "A buyer declined a counter-offer",
      body: "Decline this offer at the auction:",
    },
    needsShipping: {
      subject: "An invoice needs shipping added",
      body: "This car was won with no shipping rate, so its invoice holds only the price and the auction fee. Add the shipping:",
    },
  },
};
