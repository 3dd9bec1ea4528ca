export { PhotosScreen as default } from "@/features/lot/photos-screen";
