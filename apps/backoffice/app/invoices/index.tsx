export { InvoicesPage as default } from "@/features/wallet/invoices-page";
