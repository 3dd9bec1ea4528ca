import { useLocale } from "@car-auction/client";
import type { ClaimMessage } from "@car-auction/contract/claim";
import { entryHeadline } from "@car-auction/locales/claim-facts";
import { Fragment, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Badge } from "../badge";
import { Button } from "../button";
import { cn } from "../class-names";
import { Text } from "../text";
import { STATUS_TONES } from "./claim-details";
import type { MediaLinks } from "./media-links";
import { PhotoGrid } from "./photo-grid";

const SHOWN_AT_ONCE = 25;

interface BubbleProps {
  /** Written by the reader's own side. */
  own: boolean;
  text: string;
  caption: string;
  children?: ReactNode;
}

export function Bubble({ own, text, caption, children }: BubbleProps): ReactNode {
  return (
    <View
      className={cn(
        "max-w-[88%] gap-1.5 rounded-3xl px-4 py-3",
        own ? "self-end rounded-br-lg bg-field" : "self-start rounded-bl-lg bg-card",
      )}
    >
      {text ? <Text selectable>{text}</Text> : null}
      {children}
      <Text variant="caption">{caption}</Text>
    </View>
  );
}

interface ThreadProps {
  links: MediaLinks;
  messages: ClaimMessage[];
  reader: ClaimMessage["from"];
  names: Record<ClaimMessage["from"], string>;
  /** The position of the first entry to mark as new. */
  firstUnread?: number;
}

function Entry({
  links,
  reader,
  names,
  message,
}: ThreadProps & { message: ClaimMessage }): ReactNode {
  const locale = useLocale();
  const { from, text, photos, status } = message;
  const headline = entryHeadline(message, locale);
  const time = locale.format.dateTime(message.at);
  const hasBubble = text !== "" || photos.length > 0;
  return (
    <View role="listitem" className="gap-2">
      {status && headline ? (
        <View accessible className="items-center">
          <Badge text={headline} tone={STATUS_TONES[status]} className="self-center" />
          {!hasBubble && <Text variant="caption">{time}</Text>}
        </View>
      ) : null}
      {hasBubble && (
        <Bubble own={from === reader} text={text} caption={`${names[from]} · ${time}`}>
          {photos.length > 0 && <PhotoGrid links={links} label={names[from]} photos={photos} />}
        </Bubble>
      )}
    </View>
  );
}

/** Draws the latest entries, and earlier ones on request, so a long thread opens at once. */
export function Thread(props: ThreadProps): ReactNode {
  const { messages, firstUnread } = props;
  const { t } = useLocale();
  const [hidden, setHidden] = useState(Math.max(0, messages.length - SHOWN_AT_ONCE));
  return (
    <View className="gap-3">
      {hidden > 0 && (
        <Button
          small
          variant="raised"
          className="self-center"
          label={t("claims.thread.earlier")}
          onPress={() => setHidden(Math.max(0, hidden - 2 * SHOWN_AT_ONCE))}
        />
      )}
      <View role="list" aria-label={t("claims.thread.title")} className="gap-3">
        {messages.slice(hidden).map((message) => (
          <Fragment key={message.position}>
            {message.position === firstUnread && (
              <View role="listitem" className="flex-row items-center gap-3">
                <View className="h-px flex-1 bg-deep" />
                <Text variant="label" className="shrink text-deep">
                  {t("claims.thread.unreadFromHere")}
                </Text>
                <View className="h-px flex-1 bg-deep" />
              </View>
            )}
            <Entry {...props} message={message} />
          </Fragment>
        ))}
      </View>
    </View>
  );
}
