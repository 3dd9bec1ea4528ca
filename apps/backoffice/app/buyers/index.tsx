export { BuyersPage as default } from "@/features/office/buyers-page";
