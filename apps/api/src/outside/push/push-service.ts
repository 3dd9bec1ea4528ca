export interface PushMessage {
  /** The same on a retry, so that the phone shows it once. */
  id: string;
  title: string;
  body: string;
  /** What expo-notifications hands the app as the notification's data. */
  data: Record<string, string>;
}

/** `refused` is final for this message only. A failure worth retrying throws instead. */
export type PushOutcome = "sent" | "dead-token" | "refused";

export type PushService = (deviceToken: string, message: PushMessage) => Promise<PushOutcome>;
