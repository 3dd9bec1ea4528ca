import type { PushGateway } from "./gateway";
import { localPushGateway } from "./local-gateway";

export const hasSystemPush = false;

export function createPushGateway(): PushGateway {
  return localPushGateway;
}
