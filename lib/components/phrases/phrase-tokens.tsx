import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import { transliterateText } from "@/lib/georgian/alphabet";
import { getWordForm } from "@/lib/georgian/tokens";
import { useAccess } from "@/lib/hooks/use-access";
import { useSpokenTokenIndex } from "@/lib/hooks/use-playback";
import { useSetting } from "@/lib/hooks/use-setting";
import { openSheet } from "@/lib/hooks/use-sheet-store";
import type { Phrase, Token } from "@/lib/pack/schema";
import { PREMIUM_FEATURE } from "@/lib/premium/access";

import { AppText } from "../common/app-text";
import { GeorgianText } from "../common/georgian-text";
import { Touchable } from "../common/touchable";

/** The Georgian font size as a fraction of the window's shorter side. */
const FONT_SIZE_RATIO = 0.07;
const MAX_FONT_SIZE = 36;
const MIN_FONT_SIZE = 20;
/** A longer phrase is set smaller, so that it covers about the same area and stays in view. */
const MAX_FULL_SIZE_LENGTH = 28;
const MAX_FONT_SCALE = 1.5;

/** A phrase as separate words, each with its transliteration beneath it and its word card behind it. */
export function PhraseTokens({ phrase, slotIndex }: { phrase: Phrase; slotIndex?: number }): ReactElement {
  const spokenIndex = useSpokenTokenIndex(phrase.id);
  const { width, height } = useWindowDimensions();
  const fullFontSize = Math.min(Math.min(width, height) * FONT_SIZE_RATIO, MAX_FONT_SIZE);
  const lengthScale = Math.sqrt(Math.min(MAX_FULL_SIZE_LENGTH / phrase.georgian.length, 1));
  const fontSize = Math.max(Math.round(fullFontSize * lengthScale), MIN_FONT_SIZE);
  return (
    <View testID="phrase-tokens" style={styles.tokens}>
      {phrase.tokens.map((token, index) => (
        <TokenChip
          key={index}
          token={token}
          fontSize={fontSize}
          isSpoken={index === spokenIndex}
          isSlot={index === slotIndex}
        />
      ))}
    </View>
  );
}

interface TokenChipProps {
  token: Token;
  fontSize: number;
  isSpoken: boolean;
  isSlot: boolean;
}

const TokenChip = memo(function TokenChip({
  token: { wordId, surface },
  fontSize,
  isSpoken,
  isSlot,
}: TokenChipProps): ReactElement {
  const { colors, cardStyle } = useTheme();
  const { guardAction } = useAccess(PREMIUM_FEATURE);
  const [showTranslit] = useSetting("showTranslit");

  const chipProps = {
    testID: isSpoken ? "spoken-token" : undefined,
    style: [
      cardStyle,
      styles.chip,
      isSlot && { borderColor: colors.accent, backgroundColor: colors.accentSurface },
      isSpoken && { backgroundColor: colors.highlight },
    ],
  };
  const content = (
    <>
      <GeorgianText size={fontSize} maxFontSizeMultiplier={MAX_FONT_SCALE} color={isSpoken ? "onHighlight" : "text"}>
        {surface}
      </GeorgianText>
      {showTranslit && (
        <AppText color={isSpoken ? "onHighlight" : "secondaryText"}>{transliterateText(surface)}</AppText>
      )}
    </>
  );

  if (wordId === undefined) {
    return <View {...chipProps}>{content}</View>;
  }
  return (
    <Touchable
      {...chipProps}
      accessibilityLanguage="ka"
      onPress={guardAction(() => openSheet({ kind: "word", wordId, tappedForm: getWordForm(surface) }))}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tokens: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  chip: { maxWidth: "100%", paddingHorizontal: 10, paddingTop: 2, paddingBottom: 6, borderRadius: 12 },
});
