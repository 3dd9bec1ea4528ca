export { TeamPage as default } from "@/features/office/team-page";
