export { HomePage as default } from "@/features/office/home-page";
