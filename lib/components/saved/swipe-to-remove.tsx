import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "../common/app-text";
import { Icon } from "../common/icon";
import { SwipeContext } from "../common/item-row";

const ACTION_WIDTH = 120;
const REMOVE_DISTANCE = 80;

/** Calls `onRemove` when its row is swiped to the left, or by the row's screen-reader action. */
export function SwipeToRemove({ onRemove, children }: { onRemove: () => void; children: ReactNode }): ReactElement {
  const isSwipingRef = useRef(false);
  return (
    <Swipeable
      rightThreshold={REMOVE_DISTANCE}
      renderRightActions={renderRemoveAction}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipingRef.current = false;
      }}
      onSwipeableWillOpen={onRemove}
    >
      <SwipeContext value={{ action: { label: "Remove", run: onRemove }, isSwiping: () => isSwipingRef.current }}>
        {children}
      </SwipeContext>
    </Swipeable>
  );
}

function renderRemoveAction(): ReactElement {
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="delete" color="error" />
      <AppText variant="tag" color="error">
        Remove
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: "center", justifyContent: "center" },
});
