export { AppRoot as default } from "@/features/shell/app-root";

export const unstable_settings = { anchor: "(tabs)" };
