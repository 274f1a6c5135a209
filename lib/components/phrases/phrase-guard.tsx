import type { ReactElement } from "react";

import { useAccess } from "@/lib/hooks/use-access";
import { usePhrasebook } from "@/lib/hooks/use-pack";
import type { Phrase } from "@/lib/pack/schema";
import { PREMIUM_FEATURE } from "@/lib/premium/access";

import { NotFoundScreen } from "../common/not-found-screen";
import { LockedScreen } from "../premium/locked-screen";

interface PhraseGuardProps {
  phraseId: string;
  /** Requires premium even for a free phrase. */
  isPremiumFeature?: boolean;
  children: (phrase: Phrase) => ReactElement;
}

/** Renders a phrase's screen only if the phrase exists and is open, however the route was reached. */
export function PhraseGuard({ phraseId, isPremiumFeature, children }: PhraseGuardProps): ReactElement {
  const phrase = usePhrasebook().phrasesById.get(phraseId);
  const { isLocked } = useAccess(phrase && !isPremiumFeature ? phrase : PREMIUM_FEATURE);
  if (!phrase) {
    return <NotFoundScreen />;
  }
  return isLocked ? <LockedScreen subject={isPremiumFeature ? "Full screen" : "This phrase"} /> : children(phrase);
}
