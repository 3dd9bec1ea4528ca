export { InvoiceScreen as default } from "@/features/wallet/invoice-screen";
