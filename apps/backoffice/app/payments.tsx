export { PaymentsPage as default } from "@/features/wallet/payments-page";
