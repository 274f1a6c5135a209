import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useRuntime } from "@/lib/contexts/runtime-context";
import { useTheme } from "@/lib/contexts/theme-context";
import { logFailure } from "@/lib/log";
import { loadSearchIndex } from "@/lib/search/search-index";
import { FONT_FAMILIES, SCREEN_PADDING } from "@/lib/theme";

import { IconButton } from "../common/button";
import { Icon } from "../common/icon";

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const { packs } = useRuntime();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    // The index is built while the keyboard opens.
    packs.loadActivePack().then(loadSearchIndex).catch(logFailure("Building the search index"));
  }

  return (
    <View
      style={[styles.field, { backgroundColor: colors.card, borderColor: isFocused ? colors.accent : colors.border }]}
    >
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={query}
        onChangeText={onChange}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        style={[styles.input, { color: colors.text }]}
      />
      {query !== "" && <IconButton label="Clear text" icon="clear" onPress={() => onChange("")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SCREEN_PADDING,
    marginVertical: 8,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: 28,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 8,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
