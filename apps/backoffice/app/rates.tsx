export { RatesPage as default } from "@/features/calculator/rates-page";
