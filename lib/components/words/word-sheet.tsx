import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import { transliterateText } from "@/lib/georgian/alphabet";
import { useAccess } from "@/lib/hooks/use-access";
import { usePhrasebook } from "@/lib/hooks/use-pack";
import { listWordPhrases } from "@/lib/pack/phrasebook";
import type { Word } from "@/lib/pack/schema";
import { PREMIUM_FEATURE } from "@/lib/premium/access";

import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Note } from "../common/note";
import { SectionHeading } from "../common/section-heading";
import { Sheet } from "../common/sheet";
import { SpeakerButton } from "../common/speaker-button";
import { StarButton } from "../common/star-button";
import { PhraseRow } from "../phrases/phrase-row";
import { UnlockButton } from "../premium/unlock-button";
import { ReportButton } from "../reports/report-button";
import { WordPicture } from "./word-picture";
import { WordText } from "./word-text";

const INITIAL_PHRASE_COUNT = 2;
const PHRASE_PAGE_SIZE = 8;

export function WordSheet({ wordId, tappedForm }: { wordId: string; tappedForm?: string }): ReactElement {
  const word = usePhrasebook().wordsById.get(wordId);
  const { isLocked } = useAccess(PREMIUM_FEATURE);
  return (
    <Sheet title="Word card">
      {!word && <AppText>An update has removed this word.</AppText>}
      {word && (isLocked ? <UnlockButton /> : <WordCard word={word} tappedForm={tappedForm} />)}
    </Sheet>
  );
}

function WordCard({ word, tappedForm }: { word: Word; tappedForm?: string }): ReactElement {
  const { cardStyle } = useTheme();
  const phrases = listWordPhrases(usePhrasebook(), word);
  const [visibleCount, setVisibleCount] = useState(INITIAL_PHRASE_COUNT);
  const form = word.forms.find(({ georgian }) => georgian === tappedForm);
  return (
    <>
      <View style={styles.headword}>
        {word.imageKey !== undefined && <WordPicture word={word} height={76} />}
        <WordText word={word} georgianSize={26} variant="body" />
        <View>
          <SpeakerButton item={word} idleVariant="filled" />
          <StarButton kind="word" item={word} />
        </View>
      </View>
      {form && (
        <View style={[cardStyle, styles.form]}>
          <AppText variant="tag" color="accent">
            In this phrase
          </AppText>
          <WordText word={{ ...form, translit: transliterateText(form.georgian) }} georgianSize={20} variant="body" />
        </View>
      )}
      <Note text={word.usage} />
      {phrases.length > 0 && <SectionHeading>Phrases with this word</SectionHeading>}
      {phrases.slice(0, visibleCount).map((phrase) => (
        <PhraseRow key={phrase.id} phrase={phrase} />
      ))}
      {visibleCount < phrases.length && (
        <Button
          label={`More phrases (${phrases.length - visibleCount})`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PHRASE_PAGE_SIZE)}
        />
      )}
      <ReportButton target={{ targetKind: "word", targetId: word.id }} />
    </>
  );
}

const styles = StyleSheet.create({
  headword: { flexDirection: "row", alignItems: "center", gap: 12 },
  form: { paddingHorizontal: 14, paddingVertical: 10 },
});
