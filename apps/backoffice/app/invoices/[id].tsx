export { InvoicePage as default } from "@/features/wallet/invoice-page";
