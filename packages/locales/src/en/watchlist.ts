export default {
  title: "Watchlist",
  errors: {
    WATCHLIST_FULL:
      "Your watchlist is full: it holds {{limit, integer}} lots. Remove one, or clear the ended lots.",
    NOT_THE_SAME_CAR: "A star can only move to another lot with the same VIN.",
    UNKNOWN_TIME_ZONE: "“{{timeZone}}” is not a time zone that we know.",
  },
  validation: {
    watchNoteTooLong: "A note can have up to 500 characters.",
    watchLeadTime: "Choose one of the offered times.",
  },
  notices: {
    watchClosing: {
      title: "Bidding closes soon",
      body: "{{lot}}: bid before {{closesAt, dayTime}}.",
    },
    watchSaleSet: {
      title: "Sale date set",
      body: "{{lot}} sells on {{saleAt, dayTime}}.",
    },
    watchSaleMoved: {
      title: "Sale date moved",
      body: "{{lot}} now sells on {{saleAt, dayTime}}.",
    },
    watchSalePostponed: {
      title: "Sale postponed",
      body: "{{lot}} has no sale date for now. We will tell you when it gets one.",
    },
    watchPrice: {
      title: "Price passed your target",
      body: "{{lot}} is at {{currentBid, usd}}. Your target is {{target, usd}}.",
    },
    watchUnlisted: {
      title: "No longer listed",
      body: "{{lot}} has left the auction's list. Keep its star and we will tell you if it comes back.",
    },
    watchListedAgain: {
      title: "Listed again",
      body: "{{lot}} is back under the same lot number.",
    },
    watchRelisted: {
      title: "The same car is back",
      body: "{{lot}} is now lot {{lotNumber}} at {{auction}}. Move your star and note to it.",
    },
  },
};
