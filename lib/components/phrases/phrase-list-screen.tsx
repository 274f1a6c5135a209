import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useIsShortWindow } from "@/lib/hooks/use-is-short-window";
import { usePhrasebook } from "@/lib/hooks/use-pack";
import { openSheet } from "@/lib/hooks/use-sheet-store";
import { CARD_RADIUS } from "@/lib/theme";

import { IconButton } from "../common/button";
import { MixedText } from "../common/georgian-text";
import { List } from "../common/list";
import { NotFoundScreen } from "../common/not-found-screen";
import { ScenePicture } from "../common/pictures";
import { Screen } from "../common/screen";
import { PhraseRow } from "./phrase-row";

export function PhraseListScreen({ situationId }: { situationId: string }): ReactElement {
  const { situationsById, phrasesBySituationId } = usePhrasebook();
  const isShortWindow = useIsShortWindow();
  const situation = situationsById.get(situationId);
  if (!situation) {
    return <NotFoundScreen />;
  }

  const openReport = (): void =>
    openSheet({ kind: "report", target: { targetKind: "situation", targetId: situationId } });
  return (
    <Screen
      title={situation.title}
      actions={<IconButton label="Report a problem" icon="report" onPress={openReport} />}
    >
      <List
        data={phrasesBySituationId.get(situationId)}
        renderItem={({ item }) => <PhraseRow phrase={item} />}
        windowSize={15}
        ListHeaderComponent={
          <View style={styles.introduction}>
            {!isShortWindow && <ScenePicture situation={situation} variant="thumbnail" style={styles.picture} />}
            <MixedText variant="caption" color="secondaryText" style={styles.advice}>
              {situation.advice}
            </MixedText>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: "row", gap: 14, marginBottom: 4 },
  picture: { width: 92, height: 92, borderRadius: CARD_RADIUS },
  advice: { flex: 1, alignSelf: "center" },
});
