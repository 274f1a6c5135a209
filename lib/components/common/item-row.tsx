import { createContext, type ReactElement, type ReactNode, use } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import { useAccess } from "@/lib/hooks/use-access";
import type { PlayableItem } from "@/lib/playback/playback-machine";
import type { Resource } from "@/lib/premium/access";
import type { SavedItem } from "@/lib/saved/saved-items";
import { CARD_RADIUS, LOCKED_OPACITY } from "@/lib/theme";

import { LockBadge } from "./lock-badge";
import { SpeakerButton } from "./speaker-button";
import { StarButton } from "./star-button";
import { Touchable } from "./touchable";

/** A gesture's action, which a screen reader offers under `label`. */
interface RowAction {
  label: string;
  run: () => void;
}

/** Provided by a swipeable container. Lifting the finger after a swipe is also reported as a press. */
export const SwipeContext = createContext<{ action: RowAction; isSwiping: () => boolean } | null>(null);

interface ItemRowProps {
  kind: SavedItem["kind"];
  item: PlayableItem;
  resource: Resource;
  onOpen: () => void;
  longPressAction?: RowAction;
  children: ReactNode;
}

/** The card of a phrase or a word in a list, with its speaker and its star. While locked it opens the Paywall. */
export function ItemRow({ kind, item, resource, onOpen, longPressAction, children }: ItemRowProps): ReactElement {
  const { cardStyle } = useTheme();
  const { isLocked, guardAction } = useAccess(resource);
  const swipe = use(SwipeContext);
  const actions = [longPressAction, swipe?.action].filter((action) => action !== undefined);

  function ignoreAfterSwipe(action: () => void): () => void {
    return () => (swipe?.isSwiping() ? undefined : action());
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find(({ label }) => label === nativeEvent.actionName)?.run();
  }

  return (
    <View
      testID={`${kind}-row-${item.id}`}
      style={[cardStyle, styles.row, isLocked && kind === "phrase" && styles.locked]}
    >
      <Touchable
        onPress={ignoreAfterSwipe(guardAction(onOpen))}
        onLongPress={longPressAction && ignoreAfterSwipe(longPressAction.run)}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.content}
      >
        {children}
        {isLocked && <LockBadge style={styles.lock} />}
      </Touchable>
      {!isLocked && (
        <View style={kind === "word" ? styles.buttonRow : styles.buttonColumn}>
          <SpeakerButton item={item} />
          <StarButton kind={kind} item={item} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  locked: { opacity: LOCKED_OPACITY },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 12,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  lock: { marginRight: 14 },
  buttonColumn: { justifyContent: "center", paddingHorizontal: 8, paddingTop: 8 },
  buttonRow: { flexDirection: "row", alignItems: "center", paddingHorizontal: 4 },
});
