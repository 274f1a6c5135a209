import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { splitTokens } from "@/lib/georgian/tokens";
import { useSpokenTokenIndex } from "@/lib/hooks/use-playback";
import type { Phrase } from "@/lib/pack/schema";
import { fitText, type Size } from "@/lib/show/fit-text";

import { GeorgianText } from "../common/georgian-text";
import { HighlightedTokens } from "../phrases/highlighted-tokens";

const MEASURING_FONT_SIZE = 200;
/** A plain space alone has no width in layout. */
const NO_BREAK_SPACE = "\u00A0";
/** Each line's box is this much wider than the text area, so that rounding never makes the platform wrap it. */
const LINE_BOX_MARGIN = 24;

/** The Georgian at the largest size that fits `area`. It shows nothing until each word is measured. */
export function FittedPhrase({ phrase, area }: { phrase: Phrase; area: Size }): ReactElement {
  const spokenIndex = useSpokenTokenIndex(phrase.id);
  const [unitWidths, setUnitWidths] = useState<Record<string, number>>({});
  const tokens = splitTokens(phrase.georgian);
  const tokenWidths = tokens.flatMap((token) => unitWidths[token] ?? []);
  const spaceWidth = unitWidths[NO_BREAK_SPACE];

  if (spaceWidth === undefined || tokenWidths.length < tokens.length) {
    return (
      <View aria-hidden style={styles.measuringArea}>
        {[...new Set([...tokens, NO_BREAK_SPACE])].map((text) => (
          <GeorgianText
            key={text}
            size={MEASURING_FONT_SIZE}
            allowFontScaling={false}
            onLayout={({ nativeEvent: { layout } }) =>
              setUnitWidths((widths) => ({ ...widths, [text]: layout.width / MEASURING_FONT_SIZE }))
            }
          >
            {text}
          </GeorgianText>
        ))}
      </View>
    );
  }

  const { fontSize, lines } = fitText({ tokenWidths, spaceWidth }, area);
  return (
    <View style={{ width: area.width + LINE_BOX_MARGIN }}>
      {lines.map((tokenIndices, lineIndex) => (
        <GeorgianText
          key={lineIndex}
          testID="show-line"
          size={fontSize}
          color="showText"
          allowFontScaling={false}
          isCentered
        >
          <HighlightedTokens
            tokens={tokens.filter((_, index) => tokenIndices.includes(index))}
            highlightedIndex={tokenIndices.indexOf(spokenIndex)}
          />
        </GeorgianText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  measuringArea: { position: "absolute", width: 100 * MEASURING_FONT_SIZE, alignItems: "flex-start", opacity: 0 },
});
