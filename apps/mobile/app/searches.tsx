export { SavedSearchesScreen as default } from "@/features/search/saved-searches-screen";
