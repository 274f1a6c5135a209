import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getRequired } from "@/lib/collections";
import { useAccess } from "@/lib/hooks/use-access";
import { usePhrasebook } from "@/lib/hooks/use-pack";
import type { Phrase } from "@/lib/pack/schema";
import { PREMIUM_FEATURE } from "@/lib/premium/access";
import { CARD_RADIUS, SCREEN_PADDING, WIDE_LAYOUT_WIDTH } from "@/lib/theme";

import { AppText } from "../common/app-text";
import { Button, IconButton } from "../common/button";
import { Note } from "../common/note";
import { ScenePicture } from "../common/pictures";
import { Header } from "../common/screen";
import { StarButton } from "../common/star-button";
import { ReportButton } from "../reports/report-button";
import { PhraseControls } from "./phrase-controls";
import { PhraseTags } from "./phrase-tags";
import { PhraseTokens } from "./phrase-tokens";

const PICTURE_ASPECT_RATIO = 4 / 3;
/** The height that a phone keeps for the header, the phrase and the controls before the picture gets any. */
const RESERVED_HEIGHT = 440;
const MIN_PICTURE_HEIGHT = 120;

export function PhraseDetailScreen({ phrase }: { phrase: Phrase }): ReactElement {
  const { situationsById, phrasesBySituationId } = usePhrasebook();
  const { width, height, fontScale } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isWide = width >= WIDE_LAYOUT_WIDTH;
  const maxPictureWidth = Math.max(height - RESERVED_HEIGHT * fontScale, MIN_PICTURE_HEIGHT) * PICTURE_ASPECT_RATIO;
  const pictureWidth = Math.min(maxPictureWidth, width - left - right - 2 * SCREEN_PADDING);

  const situation = getRequired(situationsById, phrase.situationId);
  const siblings = getRequired(phrasesBySituationId, phrase.situationId);
  const index = siblings.indexOf(phrase);

  return (
    <View style={styles.pages}>
      {isWide && <ScenePicture situation={situation} variant="page" style={styles.leftPage} />}
      <View
        style={[
          styles.rightPage,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: isWide ? 0 : left },
        ]}
      >
        <Header title={situation.title} actions={<StarButton kind="phrase" item={phrase} />} />
        <ScrollView key={phrase.id} contentContainerStyle={[styles.content, isWide && styles.wideContent]}>
          {!isWide && (
            <ScenePicture situation={situation} variant="header" style={[styles.picture, { width: pictureWidth }]} />
          )}
          <View>
            <View style={styles.metadata}>
              <AppText variant="tag" color="secondaryText">{`${index + 1} of ${siblings.length}`}</AppText>
              <PhraseTags phrase={phrase} />
            </View>
            <AppText variant="heading">{phrase.english}</AppText>
          </View>
          <PhraseTokens phrase={phrase} />
          {phrase.note !== undefined && <Note text={phrase.note} />}
          {phrase.patternId !== undefined && (
            <Button
              label="Open pattern"
              icon="pattern"
              variant="tonal"
              onPress={() => router.navigate(`/pattern/${phrase.patternId}?phraseId=${phrase.id}`)}
            />
          )}
          <ReportButton target={{ targetKind: "phrase", targetId: phrase.id }} />
        </ScrollView>
        <PhraseControls
          phrase={phrase}
          leading={<StepButton label="Previous phrase" icon="previous" target={siblings[index - 1]} />}
          trailing={<StepButton label="Next phrase" icon="next" target={siblings[index + 1]} />}
        />
      </View>
    </View>
  );
}

interface StepButtonProps {
  label: string;
  icon: "previous" | "next";
  target: Phrase | undefined;
}

function StepButton({ label, icon, target }: StepButtonProps): ReactElement {
  const { guardAction } = useAccess(target ?? PREMIUM_FEATURE);
  return (
    <IconButton
      label={label}
      icon={icon}
      disabled={!target}
      onPress={guardAction(() => router.setParams({ id: target?.id }))}
    />
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, flexDirection: "row" },
  leftPage: { width: "50%" },
  rightPage: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  wideContent: { justifyContent: "center", paddingHorizontal: 24 },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO, alignSelf: "center", borderRadius: CARD_RADIUS },
  metadata: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, marginBottom: 2 },
});
