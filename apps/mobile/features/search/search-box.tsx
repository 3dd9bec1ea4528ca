import { useT } from "@car-auction/client";
import { LIMITS } from "@car-auction/rules/limits";
import { searchKey } from "@car-auction/rules/search";
import { Field, Icon, IconButton } from "@car-auction/ui";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { type TextInput, View } from "react-native";
import type { SearchControl } from "./address";
import { usePreferences } from "./preferences";
import { Suggestions } from "./suggestions";

const TYPING_PAUSE_MILLIS = 200;

/** Searches as the buyer types. `children` stand beside the field. */
export function SearchBox({
  search,
  onChange,
  children,
}: SearchControl & { children?: ReactNode }): ReactNode {
  const t = useT();
  const remember = usePreferences((preferences) => preferences.remember);
  const input = useRef<TextInput>(null);
  const query = search.query ?? "";
  const [typed, setTyped] = useState(query);
  const [sent, setSent] = useState(query);
  // Suggestions outlast the field's focus, so that a keyboard can reach them, until a filter changes.
  const filters = searchKey({ ...search, query: undefined });
  const [suggestingFor, setSuggestingFor] = useState<string | null>(null);
  const isSuggesting = suggestingFor === filters;

  // A link or a chip changed the query, rather than this field.
  const [seen, setSeen] = useState(query);
  if (seen !== query) {
    setSeen(query);
    if (query !== sent) {
      setTyped(query);
      setSent(query);
      setSuggestingFor(null);
    }
  }

  const send = (text: string): void => {
    setSent(text.trim());
    if (text.trim() !== query) onChange({ ...search, query: text.trim() });
  };
  const sendAfterPause = useEffectEvent(send);
  useEffect(() => {
    const timer = setTimeout(() => sendAfterPause(typed), TYPING_PAUSE_MILLIS);
    return () => clearTimeout(timer);
  }, [typed]);

  const finish = (text: string): void => {
    setTyped(text);
    send(text);
    setSuggestingFor(null);
    if (text.trim()) remember(text.trim());
    input.current?.blur();
  };

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Field
          ref={input}
          hideLabel
          className="flex-1"
          label={t("search.field")}
          placeholder={t("search.placeholder")}
          value={typed}
          maxLength={LIMITS.queryLength}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          onChangeText={(text) => {
            setTyped(text);
            setSuggestingFor(filters);
          }}
          onFocus={() => setSuggestingFor(filters)}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === "Escape" && setSuggestingFor(null)}
          onSubmitEditing={() => finish(typed)}
          leading={<Icon name="search-outline" />}
          trailing={
            (typed !== "" || isSuggesting) && (
              <IconButton
                variant="plain"
                icon="close-outline"
                label={t("search.clearText")}
                onPress={() => finish("")}
              />
            )
          }
        />
        {children}
      </View>
      {isSuggesting && <Suggestions search={search} onPick={finish} />}
    </View>
  );
}
