export { MaxBidScreen as default } from "@/features/buying-power/max-bid-screen";
