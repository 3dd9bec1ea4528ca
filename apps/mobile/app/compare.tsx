export { CompareScreen as default } from "@/features/watchlist/compare-screen";
