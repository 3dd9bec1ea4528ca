import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";
import { showSnackbar, type ToastOptions } from "./snackbar";

/** Burnt's iOS half is native code that Expo Go lacks, and importing it there throws. */
const hasSystemToasts = Platform.OS === "android" || requireOptionalNativeModule("Burnt") !== null;

/** The system's toast where it can do the job: it holds neither a button nor a long reason. */
export function toast(message: string, options: ToastOptions = {}): void {
  if (options.action || options.failed || !hasSystemToasts) showSnackbar(message, options);
  else (require("burnt") as typeof import("burnt")).toast({ title: message, preset: "done" });
}
