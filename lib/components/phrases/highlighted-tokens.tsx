import { Fragment, type ReactNode } from "react";
import { Text } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";

interface HighlightedTokensProps {
  tokens: string[];
  highlightedIndex: number;
}

/** Text content with one token lit. Only colours change, so the layout never shifts. */
export function HighlightedTokens({ tokens, highlightedIndex }: HighlightedTokensProps): ReactNode {
  const { colors } = useTheme();
  if (tokens[highlightedIndex] === undefined) {
    return tokens.join(" ");
  }
  return tokens.map((token, index) => (
    <Fragment key={index}>
      {index > 0 && " "}
      {index === highlightedIndex ? (
        <Text testID="spoken-token" style={{ backgroundColor: colors.highlight, color: colors.onHighlight }}>
          {token}
        </Text>
      ) : (
        token
      )}
    </Fragment>
  ));
}
