export { ClaimPage as default } from "@/features/claims/claim-page";
