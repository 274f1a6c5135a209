import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import type { Word } from "@/lib/pack/schema";

import { GeorgianText } from "../common/georgian-text";
import { ObjectPicture } from "../common/pictures";

const DIAMOND_SIZE_RATIO = 0.56;
const INITIAL_SIZE_RATIO = 0.34;

interface WordPictureProps {
  word: Word;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** The word's picture. A word without one gets its first letter in a diamond, the motif of a Georgian tablecloth. */
export function WordPicture({ word, height, style = styles.square }: WordPictureProps): ReactElement {
  const { colors } = useTheme();
  const initial = (
    <>
      <View style={[styles.diamond, { backgroundColor: colors.card, height: height * DIAMOND_SIZE_RATIO }]} />
      <GeorgianText size={height * INITIAL_SIZE_RATIO} color="accent" allowFontScaling={false}>
        {word.georgian.charAt(0)}
      </GeorgianText>
    </>
  );
  return (
    <ObjectPicture
      imageKey={word.imageKey}
      colorIndex={word.translit.length}
      style={[{ height }, style]}
      fallback={initial}
    />
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1, borderRadius: 12 },
  diamond: { position: "absolute", aspectRatio: 1, borderRadius: 6, transform: [{ rotate: "45deg" }] },
});
