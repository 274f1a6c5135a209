import type { ReactNode } from "react";

import type { Phrase } from "@/lib/pack/schema";
import type { ColorName } from "@/lib/theme";

import { AppText } from "../common/app-text";

const TAG_LABELS = { them: "They say", familiar: "Familiar", polite: "Polite" };

/** Says who speaks the phrase, and to whom. */
export function PhraseTags({ phrase, color = "accent" }: { phrase: Phrase; color?: ColorName }): ReactNode {
  const labels = [phrase.speaker, phrase.register].flatMap((tag) => (tag ? TAG_LABELS[tag] : []));
  return (
    labels.length > 0 && (
      <AppText variant="tag" color={color}>
        {labels.join(" · ")}
      </AppText>
    )
  );
}
