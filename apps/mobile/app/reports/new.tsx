export { OrderScreen as default } from "@/features/reports/order-screen";
