import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useSetting } from "@/lib/hooks/use-setting";
import type { Word } from "@/lib/pack/schema";

import { AppText } from "../common/app-text";
import { GeorgianText } from "../common/georgian-text";

interface WordTextProps {
  word: Pick<Word, "georgian" | "translit" | "english">;
  georgianSize: number;
  variant?: "body" | "caption";
}

export function WordText({ word, georgianSize, variant = "caption" }: WordTextProps): ReactElement {
  const [showTranslit] = useSetting("showTranslit");
  return (
    <View style={styles.text}>
      <GeorgianText size={georgianSize}>{word.georgian}</GeorgianText>
      {showTranslit && (
        <AppText variant={variant} color="secondaryText">
          {word.translit}
        </AppText>
      )}
      <AppText variant={variant}>{word.english}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
});
