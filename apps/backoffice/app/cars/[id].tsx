export { CarPage as default } from "@/features/cars/car-page";
