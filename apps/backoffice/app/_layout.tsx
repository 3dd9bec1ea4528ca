export { OfficeRoot as default } from "@/features/shell/office-root";
