import { useErrorText, useOnline, useT } from "@car-auction/client";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TONES, type Tone } from "./badge";
import { cn } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const ICONS: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  info: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A button, usually. */
  children?: ReactNode;
}

export function Notice({ text, title, tone = "info", icon, children }: NoticeProps): ReactNode {
  const look = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      className={cn("flex-row gap-2 rounded-2xl p-3", look.fill)}
    >
      <Icon name={icon ?? ICONS[tone]} color={look.color} />
      <View className="flex-1 items-start gap-1">
        {title ? (
          <Text variant="label" className={cn("max-w-full", look.text)}>
            {title}
          </Text>
        ) : null}
        <Text variant="muted" className={cn("max-w-full", look.text)}>
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** Goes beside an action that is disabled while offline. */
export function OfflineNotice(): ReactNode {
  const t = useT();
  return useOnline() ? null : (
    <Notice tone="warning" icon="cloud-offline-outline" text={t("common.offlineAction")} />
  );
}

/** Why a write failed, if it did. Its own button is the retry. */
export function ActionError({ action }: { action: { error: unknown } }): ReactNode {
  const errorText = useErrorText();
  return action.error ? <Notice tone="danger" text={errorText(action.error)} /> : null;
}
