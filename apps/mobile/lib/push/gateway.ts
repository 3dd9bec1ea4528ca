import type { NotificationType } from "@car-auction/contract/notifications";

export interface PushEvent {
  /** The notification in the list. A scripted event has none. */
  id?: string;
  type: NotificationType;
  /** The route that it is about. */
  link: string;
  /** The user tapped it, rather than it arriving while the app was open. */
  tapped: boolean;
}

export interface PushGateway {
  /** The device's own token, or null when notifications are refused or not to be had. */
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onReceive(callback: (event: PushEvent) => void): () => void;
}
