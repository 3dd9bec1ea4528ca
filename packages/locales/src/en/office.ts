export default {
  deleteAccount: "Delete account",
  deleteForGood: "Delete for good",
  deleteExplained:
    "Your name, phone, email, watchlist, saved searches and quotes are removed. Records of payments, purchases and claims are kept for our books. This cannot be undone.",
  errors: {
    ACCOUNT_IS_STAFF: "This is a staff account. An admin must remove its roles first.",
    ACCOUNT_HAS_BIDS: "You have open bids. Wait until their sales end.",
    ACCOUNT_HAS_INVOICES: "You have an unpaid invoice. Pay it first.",
    ACCOUNT_HAS_MONEY: "You still have money with us. Ask for a refund in Wallet first.",
    ACCOUNT_HAS_CARS: "A car of yours is still on its way.",
    ACCOUNT_HAS_CLAIMS: "You have an open claim. Wait for its answer.",
  },
};
