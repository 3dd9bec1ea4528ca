export { BuyerPage as default } from "@/features/office/buyer-page";
