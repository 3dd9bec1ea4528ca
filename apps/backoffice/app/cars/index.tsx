export { CarsPage as default } from "@/features/cars/cars-page";
