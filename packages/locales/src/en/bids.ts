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
  setMax: "Set max bid",
  raise: "Raise bid",
  yourMax: "Your max",
  yourMaxOf: "Your max {{amount, usd}}",
  wonFor: "Won for",
  lastBid: "Last bid",
  sending: "Sending to the auction",
  openCar: "Open the car",
  findCars: "Find cars",
  closesIn: "Bidding closes in {{left}}",
  waitsForDate: "Your max stands until the lot gets a new sale date.",
  waitsForResult: "Bidding has closed. We will tell you the result.",
  unlisted: "The auction no longer lists this lot. Your max stands until we know more.",
  behindAnotherBuyer: "Another of our buyers has a higher max, or set the same one earlier.",
  raiseRejected: "The auction rejected your raise to {{amount, usd}}. Reason: {{reason}}",
  outOfReach:
    "The lowest bid here is {{lowest, usd}}. You need {{topUp, usd}} more in your deposit.",
  status: {
    active_winning: "Winning",
    outbid: "Outbid",
    counter_pending: "Awaiting your answer",
    won: "Won",
    lost: "Lost",
    cancelled: "Cancelled",
  },
  segment: {
    winning: "Winning",
    outbid: "Outbid",
    won: "Won",
    lost: "Lost",
    awaiting: "Awaiting answer",
  },
  empty: {
    winning: {
      title: "No bids in the lead",
      text: "Find a car and set your max. We bid for you up to that amount.",
    },
    outbid: {
      title: "Nobody has outbid you",
      text: "If someone does, the lot shows here and you can raise your max.",
    },
    won: {
      title: "No wins yet",
      text: "A car you win shows here and in My Cars.",
    },
    lost: {
      title: "No lost bids",
      text: "Bids that ended without a car show here, with the reason.",
    },
    awaiting: {
      title: "No offers to answer",
      text: "When a seller wants more than your bid, their counter-offer shows here.",
    },
  },
  ended: {
    not_won: "Your max did not win the sale.",
    declined: "You declined the seller's counter-offer.",
    expired: "The counter-offer ran out with no answer.",
    rejected: "The auction rejected this bid. Reason: {{reason}}",
    never_placed: "We did not get this bid to the auction in time.",
    withdrawn: "The seller withdrew the lot.",
    staff: "We cancelled this bid. Reason: {{reason}}",
    defaulted: "The purchase was cancelled. Reason: {{reason}}",
  },
  sheet: {
    currentBid: "Current bid {{amount, usd}}",
    amount: "Your max for this car",
    less: "{{step, usd}} less",
    more: "{{step, usd}} more",
    lowest: "Lowest {{amount, usd}}",
    highest: "Highest {{amount, usd}}",
    use: "Use {{amount, usd}}",
    existingMax: "Your max so far",
    leftAfter: "Buying power left afterwards",
    enteredAs: "{{auction}} has larger steps at this price, so we enter {{amount, usd}}.",
    wouldNotLead:
      "{{auction}} has larger steps at this price. We could enter only {{amount, usd}}, which does not beat the current bid.",
    confirmTitle: "Confirm your bid",
    confirm: "Bid up to {{amount, usd}}",
    change: "Change the amount",
    bindsTitle: "This bid binds you",
    binds:
      "You can raise it, but never lower or withdraw it. If it wins, you must buy the car and pay within 3 business days.",
    slipped:
      "Check for an extra digit: {{amount, usd}} is far above the current bid of {{currentBid, usd}}.",
    hardToExport: "These papers can delay or block the car's export from the US.",
    placed: "Your max of {{amount, usd}} is set",
    placedButOutbid: "Your max is set, but another buyer is ahead.",
  },
  counter: {
    offer: "The seller asks {{amount, usd}}",
    asks: "The seller asks",
    left: "{{left}} left to answer, until {{at, dayTime}}",
    needsTopUp:
      "This is more than your buying power. You need {{topUp, usd}} more in your deposit before the offer runs out.",
    accept: {
      button: "Accept",
      title: "Accept the offer?",
      confirm: "Buy for {{amount, usd}}",
      means: "Accepting binds you: the car is yours, and its invoice is due in 3 business days.",
      done: "The car is yours",
    },
    decline: {
      button: "Decline",
      title: "Decline the offer?",
      confirm: "Decline {{amount, usd}}",
      means: "Your bid ends and its amount returns to your max bid. This cannot be undone.",
      done: "Offer declined",
    },
  },
};
