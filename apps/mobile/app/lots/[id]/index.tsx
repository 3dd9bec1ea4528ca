export { LotScreen as default } from "@/features/lot/lot-screen";
