export { BankPaymentScreen as default } from "@/features/wallet/bank-payment-screen";
