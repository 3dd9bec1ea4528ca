export { ClaimQueuePage as default } from "@/features/claims/queue-page";
