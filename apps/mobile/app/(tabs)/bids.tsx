export { MyBidsScreen as default } from "@/features/bids/my-bids-screen";
