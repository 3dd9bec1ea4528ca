import { type ReactNode, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { cn } from "../class-names";
import { AboveKeyboard } from "../keyboard";
import { columnStyle, ScreenFooter, useBottomClearance } from "../screen";

interface ConversationScreenProps {
  /** Stays above the scrolling part. */
  header: ReactNode;
  /** Stays below it, and above the keyboard. */
  composer?: ReactNode;
  /** Scrolls to the end whenever this changes, and while the reader stays there. */
  endMark: string | number;
  children: ReactNode;
}

const NEAR_THE_END = 80;
/** With large text a header can take more of the window than this, and then it scrolls away. */
const PINNED_SHARE = 0.3;

export function ConversationScreen({
  header,
  composer,
  endMark,
  children,
}: ConversationScreenProps): ReactNode {
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const reader = useRef({ mark: endMark, atEnd: true, offset: 0 }).current;
  const [top, setTop] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const pinned = headerHeight < useWindowDimensions().height * PINNED_SHARE;
  const measuredHeader = (
    <View
      className={cn(columnStyle(), "pb-1")}
      onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
    >
      {header}
    </View>
  );
  const clearance = useBottomClearance();
  const follow = (): void => {
    if (reader.atEnd || reader.mark !== endMark) scroller.current?.scrollToEnd({ animated: false });
    reader.mark = endMark;
  };

  return (
    <View
      ref={frame}
      className="flex-1 bg-page"
      onLayout={() => frame.current?.measureInWindow((_left, y) => setTop(y))}
    >
      <AboveKeyboard top={top}>
        {pinned && measuredHeader}
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={100}
          onLayout={follow}
          onContentSizeChange={follow}
          onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
            const left = contentSize.height - contentOffset.y - layoutMeasurement.height;
            // Only scrolling back leaves the end: content that grows does not.
            reader.atEnd =
              left < NEAR_THE_END || (reader.atEnd && contentOffset.y >= reader.offset);
            reader.offset = contentOffset.y;
          }}
        >
          {!pinned && measuredHeader}
          <View
            className={cn(columnStyle(), "gap-3 pt-2")}
            style={{ paddingBottom: composer ? 12 : clearance }}
          >
            {children}
          </View>
        </ScrollView>
        {composer ? <ScreenFooter>{composer}</ScreenFooter> : null}
      </AboveKeyboard>
    </View>
  );
}
