import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useRuntime } from "@/lib/contexts/runtime-context";
import { useAccess } from "@/lib/hooks/use-access";
import { useIsShortWindow } from "@/lib/hooks/use-is-short-window";
import { useCatalog } from "@/lib/hooks/use-pack";
import { PREMIUM_FEATURE } from "@/lib/premium/access";
import { CARD_RADIUS } from "@/lib/theme";

import { AppText } from "../common/app-text";
import { Icon, type IconName } from "../common/icon";
import { ITEM_GAP, ScrollColumn } from "../common/list";
import { Note } from "../common/note";
import { ScenePicture } from "../common/pictures";
import { Screen } from "../common/screen";
import { PurchasePanel } from "./purchase-panel";
import { ReconnectNote } from "./reconnect-note";

const PICTURED_SITUATION_IDS = ["market", "feast", "marshrutka-find"];

export function PaywallScreen(): ReactElement {
  const { situations } = useCatalog();
  const isShortWindow = useIsShortWindow();
  const features: [IconName, string][] = [
    ["play", `Every phrase in ${situations.length} situations, with audio`],
    ["download", "Offline listening"],
    ["highlight", "A word card for every word"],
    ["fullScreen", "Full screen, to show a phrase to someone"],
    ["saved", "Saved phrases and words"],
  ];

  return (
    <Screen kind="modal" title="Alaverdi Premium">
      <ScrollColumn>
        <View style={styles.column}>
          {!isShortWindow && (
            <View style={styles.pictures}>
              {situations
                .filter(({ id }) => PICTURED_SITUATION_IDS.includes(id))
                .map((situation) => (
                  <ScenePicture key={situation.id} situation={situation} variant="thumbnail" style={styles.picture} />
                ))}
            </View>
          )}
          <View style={styles.features}>
            {features.map(([icon, text]) => (
              <View key={icon} style={styles.feature}>
                <Icon name={icon} size={22} color="accent" />
                <AppText style={styles.featureText}>{text}</AppText>
              </View>
            ))}
          </View>
          <ReconnectNote />
          <Offer />
        </View>
      </ScrollColumn>
    </Screen>
  );
}

function Offer(): ReactElement {
  const { billing } = useRuntime();
  const { isLocked } = useAccess(PREMIUM_FEATURE);
  if (!isLocked) {
    return <Note icon="done" text="Premium is active. Everything is unlocked." />;
  }
  return billing ? (
    <PurchasePanel billing={billing} />
  ) : (
    <Note icon="error" text="Purchases are unavailable in this version. The free phrases work as usual." />
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: 440, alignSelf: "center", gap: ITEM_GAP },
  pictures: { flexDirection: "row", gap: ITEM_GAP },
  picture: { flex: 1, aspectRatio: 1, borderRadius: CARD_RADIUS },
  features: { gap: 8, paddingVertical: 8 },
  feature: { flexDirection: "row", alignItems: "center", gap: 12 },
  featureText: { flex: 1 },
});
