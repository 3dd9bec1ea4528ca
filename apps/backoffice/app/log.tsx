export { LogPage as default } from "@/features/office/action-log";
