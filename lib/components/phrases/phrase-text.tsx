import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { splitTokens } from "@/lib/georgian/tokens";
import { useAccess } from "@/lib/hooks/use-access";
import { useSpokenTokenIndex } from "@/lib/hooks/use-playback";
import { useSetting } from "@/lib/hooks/use-setting";
import type { Phrase } from "@/lib/pack/schema";

import { AppText } from "../common/app-text";
import { GeorgianText } from "../common/georgian-text";
import { HighlightedTokens } from "./highlighted-tokens";
import { PhraseTags } from "./phrase-tags";

/** At the largest text size the Georgian is still the largest text, and few of its words need breaking. */
const MAX_GEORGIAN_SCALE = 1.65;

/** A phrase in English, Georgian and transliteration, with the spoken word lit. */
export function PhraseText({ phrase }: { phrase: Phrase }): ReactElement {
  const spokenIndex = useSpokenTokenIndex(phrase.id);
  const [showTranslit] = useSetting("showTranslit");
  // In a dimmed row only the main text colour keeps enough contrast.
  const { isLocked } = useAccess(phrase);
  return (
    <View style={styles.text}>
      <PhraseTags phrase={phrase} color={isLocked ? "text" : "accent"} />
      <AppText>{phrase.english}</AppText>
      <GeorgianText size={20} maxFontSizeMultiplier={MAX_GEORGIAN_SCALE}>
        <HighlightedTokens tokens={splitTokens(phrase.georgian)} highlightedIndex={spokenIndex} />
      </GeorgianText>
      {showTranslit && (
        <AppText color={isLocked ? "text" : "secondaryText"}>
          <HighlightedTokens tokens={splitTokens(phrase.translit)} highlightedIndex={spokenIndex} />
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingLeft: 2 },
});
