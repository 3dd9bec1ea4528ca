export { default } from "../../packages/ui/tailwind-preset";
