export { ReportQueuePage as default } from "@/features/reports/queue-page";
