import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getRequired } from "@/lib/collections";
import { useRuntime } from "@/lib/contexts/runtime-context";
import { getWordForm } from "@/lib/georgian/tokens";
import { useAccess } from "@/lib/hooks/use-access";
import { usePhrasebook } from "@/lib/hooks/use-pack";
import { useSetting } from "@/lib/hooks/use-setting";
import type { Pattern, Phrase } from "@/lib/pack/schema";
import { WIDE_LAYOUT_WIDTH } from "@/lib/theme";

import { AppText } from "../common/app-text";
import { GeorgianText } from "../common/georgian-text";
import { ITEM_GAP, ScrollColumn } from "../common/list";
import { NotFoundScreen } from "../common/not-found-screen";
import { RadioCard } from "../common/radio-card";
import { Screen } from "../common/screen";
import { SectionHeading } from "../common/section-heading";
import { StarButton } from "../common/star-button";
import { ReportButton } from "../reports/report-button";
import { PhraseControls } from "./phrase-controls";
import { PhraseGuard } from "./phrase-guard";
import { PhraseTokens } from "./phrase-tokens";

export function PatternScreen({
  patternId,
  initialPhraseId,
}: {
  patternId: string;
  initialPhraseId?: string;
}): ReactElement {
  const { playback } = useRuntime();
  const [firstSpeed] = useSetting("firstSpeed");
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
  const pattern = usePhrasebook().patternsById.get(patternId);
  const [selectedId, setSelectedId] = useState(initialPhraseId);
  const selectedFiller = pattern?.fillers.find(({ phraseId }) => phraseId === selectedId) ?? pattern?.fillers[0];
  if (!pattern || !selectedFiller) {
    return <NotFoundScreen />;
  }

  function selectPhrase(phrase: Phrase): void {
    setSelectedId(phrase.id);
    playback.send({ type: "PLAY", item: phrase, speed: firstSpeed });
  }

  return (
    <PhraseGuard phraseId={selectedFiller.phraseId}>
      {(phrase) => (
        <Screen title="Pattern" actions={<StarButton kind="phrase" item={phrase} />}>
          {/* The phrase scrolls apart from the fillers, so that each swap is in view. */}
          <View style={[styles.panes, isWide && styles.widePanes]}>
            <ScrollColumn style={isWide ? styles.pane : styles.topPane}>
              <AppText variant="heading">{pattern.frameEnglish}</AppText>
              <PhraseTokens phrase={phrase} slotIndex={pattern.slotIndex} />
              <AppText color="secondaryText">{phrase.english}</AppText>
            </ScrollColumn>
            <ScrollColumn style={styles.pane}>
              <SectionHeading>Swap the word</SectionHeading>
              <View role="radiogroup" aria-label="Swap the word" style={styles.fillers}>
                {pattern.fillers.map((filler) => (
                  <FillerCard
                    key={filler.phraseId}
                    filler={filler}
                    slotIndex={pattern.slotIndex}
                    isSelected={filler === selectedFiller}
                    onSelect={selectPhrase}
                  />
                ))}
              </View>
              <ReportButton target={{ targetKind: "phrase", targetId: phrase.id }} />
            </ScrollColumn>
          </View>
          <PhraseControls phrase={phrase} />
        </Screen>
      )}
    </PhraseGuard>
  );
}

interface FillerCardProps {
  filler: Pattern["fillers"][number];
  slotIndex: number;
  isSelected: boolean;
  onSelect: (phrase: Phrase) => void;
}

function FillerCard({ filler, slotIndex, isSelected, onSelect }: FillerCardProps): ReactElement {
  const { phrasesById, wordsById } = usePhrasebook();
  const phrase = getRequired(phrasesById, filler.phraseId);
  const { isLocked, guardAction } = useAccess(phrase);
  return (
    <RadioCard isSelected={isSelected} isLocked={isLocked} onSelect={guardAction(() => onSelect(phrase))}>
      <GeorgianText size={19}>{getWordForm(phrase.tokens[slotIndex]?.surface ?? "")}</GeorgianText>
      <AppText variant="caption">{getRequired(wordsById, filler.wordId).english}</AppText>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  widePanes: { flexDirection: "row" },
  pane: { flex: 1 },
  topPane: { flexGrow: 0, maxHeight: "50%" },
  fillers: { gap: ITEM_GAP },
});
