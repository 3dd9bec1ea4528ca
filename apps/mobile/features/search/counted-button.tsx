import { IconButton, Text } from "@car-auction/ui";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

/** An icon button with a number on its corner. Its label must give that number too. */
export function CountedButton({
  count,
  ...button
}: ComponentProps<typeof IconButton> & { count: number }): ReactNode {
  return (
    <View>
      <IconButton {...button} />
      {count > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -right-1 -top-1 min-w-[20px] items-center rounded-full bg-deep px-[5px]"
        >
          <Text
            variant="label"
            allowFontScaling={false}
            className="text-[12px] leading-[20px] text-page"
          >
            {count > 99 ? "99+" : count}
          </Text>
        </View>
      )}
    </View>
  );
}
