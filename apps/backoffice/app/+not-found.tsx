export { MissingPage as default } from "@car-auction/ui";
