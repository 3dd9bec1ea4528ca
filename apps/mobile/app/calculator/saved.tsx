export { SavedQuotesScreen as default } from "@/features/calculator/saved-quotes-screen";
