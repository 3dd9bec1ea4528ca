// What buyers and staff both see of a car and a claim.
export { BeforeAfter } from "./before-after";
export { CarOutline } from "./car-outline";
export { ClaimDetails, ClaimStatusBadge, Facts } from "./claim-details";
export { ConversationScreen } from "./conversation-screen";
export { ExportClaim } from "./export-claim";
export { type MediaLinks, useOpenMedia } from "./media-links";
export { PhotoGrid } from "./photo-grid";
export { PrivatePhoto } from "./private-photo";
export { Bubble, Thread } from "./thread";
export { StageBadge, Timeline } from "./timeline";
