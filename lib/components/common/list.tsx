import type { ReactElement } from "react";
import {
  FlatList,
  type FlatListProps,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { useSafeAreaSize } from "@/lib/hooks/use-safe-area-size";
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from "@/lib/theme";

export const ITEM_GAP = 10;
/** Small batches keep each render short on a slow phone. */
const BATCH_PROPS = { initialNumToRender: 5, maxToRenderPerBatch: 4, windowSize: 7 };

export function List<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      {...BATCH_PROPS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

/** Scrolling content with the spacing of a `List`. */
export function ScrollColumn(props: ScrollViewProps): ReactElement {
  return <ScrollView contentContainerStyle={styles.content} {...props} />;
}

interface GridProps<Item> {
  items: Item[];
  renderTile: (item: Item, tileWidth: number) => ReactElement;
  header?: ReactElement;
}

const MIN_TILE_WIDTH = 138;
const MAX_COLUMN_COUNT = 5;

/** A list with as many columns as fit at the user's text size. */
export function Grid<Item extends { id: string }>({ items, renderTile, header }: GridProps<Item>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const rowWidth = Math.min(useSafeAreaSize().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING + ITEM_GAP;
  const fittingCount = Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + ITEM_GAP));
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
  const tileWidth = rowWidth / columnCount - ITEM_GAP;
  // FlatList's own `numColumns` cannot change without a remount, which would scroll to the top on rotation.
  const rows = Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <List
      data={rows}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      ListHeaderComponent={header}
      renderItem={({ item: rowItems }) => (
        <View style={styles.row}>
          {rowItems.map((item) => (
            <View key={item.id} style={{ width: tileWidth, flexShrink: 1 }}>
              {renderTile(item, tileWidth)}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: ITEM_GAP, paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: SCREEN_PADDING },
  row: { flexDirection: "row", gap: ITEM_GAP },
});
