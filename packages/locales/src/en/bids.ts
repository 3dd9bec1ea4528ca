export default {
  errors: {
    LOT_WITHDRAWN: "The seller has withdrawn this lot.",
    LOT_UNLISTED: "The auction no longer lists this lot, so it takes no bids.",
    LOT_NOT_SCHEDULED: "This lot takes bids once it has a sale date.",
    BIDDING_CLOSED: "Bidding on this lot has closed. It closes one hour before the sale.",
    BIDDING_PAUSED: "Your bidding is paused. Open your max bid to see why.",
    NO_DEPOSIT: "You need a deposit to bid. Top up first.",
    BID_NOT_IN_STEPS: "Bids go in steps of {{step, usd}}.",
    BID_TOO_LOW: "The current bid is {{currentBid, usd}}, so bid at least {{lowest, usd}}.",
    BID_NOT_RAISED: "Your max on this lot is already {{existingMax, usd}}. It can only be raised.",
    OVER_BUYING_POWER:
      "This is more than your buying power of {{available, usd}}. A top-up of {{topUp, usd}} would cover it.",
    NO_COUNTER_OFFER: "This bid has no counter-offer to answer.",
    COUNTER_EXPIRED: "The time to answer this counter-offer has run out.",
    BID_CHANGED: "This bid changed in the meantime. Look at it again.",
  },
  notices: {
    outbid: {
      title: "You were outbid",
      body: "{{car}}: your max of {{maxAmount, usd}} no longer leads.",
    },
    leadingAgain: {
      title: "You are winning again",
      body: "{{car}}: the higher bid no longer stands, so your max of {{maxAmount, usd}} leads.",
    },
    won: {
      title: "You won a car",
      body: "{{car}} is yours for {{price, usd}}. Pay the invoice of {{total, usd}} by {{dueAt, dayTime}}.",
    },
    counterOffer: {
      title: "The seller made a counter-offer",
      body: "{{car}}: the seller asks {{amount, usd}}. Answer by {{deadline, dayTime}}.",
    },
    counterExpired: {
      title: "The counter-offer ran out",
      body: "{{car}}: there was no answer in time. {{maxAmount, usd}} is back in your max bid.",
    },
    bidLost: {
      title: "You did not win this one",
      body: "{{car}}: the sale has ended. {{maxAmount, usd}} is back in your max bid.",
    },
    bidRejected: {
      title: "The auction rejected your bid",
      body: "{{car}}: {{maxAmount, usd}} is back in your max bid. Reason: {{reason}}",
    },
    raiseRejected: {
      title: "The auction rejected your raise",
      body: "{{car}}: {{amount, usd}} was refused, so your max stays {{maxAmount, usd}}. Reason: {{reason}}",
    },
    bidNeverPlaced: {
      title: "Your bid was not placed",
      body: "{{car}}: we did not get your bid to the auction in time, and we are sorry. {{maxAmount, usd}} is back in your max bid.",
    },
    bidLotWithdrawn: {
      title: "The lot was withdrawn",
      body: "{{car}}: your bid is cancelled. {{maxAmount, usd}} is back in your max bid.",
    },
    bidCancelled: {
      title: "We cancelled your bid",
      body: "{{car}}: {{maxAmount, usd}} is back in your max bid. Reason: {{reason}}",
    },
    purchaseCancelled: {
      title: "Your purchase was cancelled",
      body: "{{car}}: the invoice is void, and anything paid on it is in your deposit. Reason: {{reason}}",
    },
    resultReversed: {
      title: "We corrected a sale's result",
      body: "{{car}}: the result was recorded by mistake, so your max of {{maxAmount, usd}} is open again. Reason: {{reason}}",
    },
    bidSaleMoved: {
      title: "The sale has a new date",
      body: "{{car}} now sells on {{saleAt, dayTime}}. Your max of {{maxAmount, usd}} stands.",
    },
    bidSalePostponed: {
      title: "The sale was postponed",
      body: "{{car}} has no sale date for now. Your max of {{maxAmount, usd}} stands.",
    },
  },
};
