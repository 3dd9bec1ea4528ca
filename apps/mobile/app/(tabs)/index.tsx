export { AuctionsScreen as default } from "@/features/search/auctions-screen";
