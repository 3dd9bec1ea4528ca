import { Tappable, Text } from "@car-auction/ui";
import type { ReactNode } from "react";

interface TextLinkProps {
  href: string;
  text: string;
  detail?: string | null;
}

export function TextLink({ href, text, detail }: TextLinkProps): ReactNode {
  return (
    <Tappable href={href} label={detail ? `${text}, ${detail}` : text} className="justify-center">
      <Text variant="label" className="text-deep">
        {text}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Tappable>
  );
}

interface BuyerLinkProps {
  buyer: { id: string; name: string; email: string };
  withEmail?: boolean;
}

export function BuyerLink({ buyer: { id, name, email }, withEmail }: BuyerLinkProps): ReactNode {
  return (
    <TextLink
      href={`/buyers/${id}`}
      text={name || email}
      detail={withEmail && name ? email : null}
    />
  );
}
