import { isRunningInExpoGo } from "expo";
import type { PushGateway } from "./gateway";
import { localPushGateway } from "./local-gateway";

/** Expo Go has no push of ours, and on Android importing expo-notifications there throws. */
export const hasSystemPush = !isRunningInExpoGo();

export function createPushGateway(channelName: string): PushGateway {
  if (!hasSystemPush) return localPushGateway;
  return (require("./system-gateway") as typeof import("./system-gateway")).createSystemGateway(
    channelName,
  );
}
