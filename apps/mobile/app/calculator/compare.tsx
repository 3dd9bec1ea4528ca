export { CompareQuotesScreen as default } from "@/features/calculator/compare-quotes-screen";
