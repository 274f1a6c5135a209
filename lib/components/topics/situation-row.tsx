import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatCount } from "@/lib/format";
import { useAccess } from "@/lib/hooks/use-access";
import { usePhrasebook } from "@/lib/hooks/use-pack";
import type { Situation } from "@/lib/pack/schema";

import { LinkRow } from "../common/link-row";
import { ScenePicture } from "../common/pictures";

export function SituationRow({ situation, isCompact }: { situation: Situation; isCompact?: boolean }): ReactElement {
  const phrases = usePhrasebook().phrasesBySituationId.get(situation.id) ?? [];
  const { isLocked } = useAccess(situation);
  const freeCount = phrases.filter(({ isFree }) => isFree).length;
  return (
    <LinkRow
      href={`/situation/${situation.id}`}
      title={situation.title}
      caption={formatCount(phrases.length, "phrase") + (isLocked ? `, ${freeCount} free` : "")}
      isLocked={isLocked}
      leading={
        <ScenePicture
          situation={situation}
          variant="thumbnail"
          style={isCompact ? styles.smallPicture : styles.picture}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: 84, height: 84, borderRadius: 10 },
  smallPicture: { width: 48, height: 48, borderRadius: 10 },
});
