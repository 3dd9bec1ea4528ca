export { announceBids, endBid, saveBid, saveBook } from "./books";
export { countDeskWaiting, readDesk } from "./desk-queues";
export { reactToLots } from "./lot-reactions";
export {
  type BidWithLot,
  type Book,
  countBids,
  isDecided,
  latestBidOn,
  listBids,
  lockBid,
  lockBook,
  readHeld,
} from "./reading";
export { earlierTerms, unplacedTerms } from "./terms";
export { toBareBid, toBid } from "./views";
