import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";

import { AppText } from "./app-text";
import { LockBadge } from "./lock-badge";
import { ObjectPicture } from "./pictures";
import { Touchable } from "./touchable";

export const TILE_PADDING = 12;
export const TILE_PICTURE_STYLE = { height: 92 };

interface TileProps {
  picture: ReactElement;
  isLocked?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A card in a grid, with a picture above its text. */
export function Tile({ picture, isLocked, onPress, children }: TileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[useTheme().cardStyle, styles.tile]}>
      {picture}
      <View style={styles.text}>{children}</View>
      {isLocked && <LockBadge style={styles.lock} />}
    </Touchable>
  );
}

interface GroupTileProps extends Pick<TileProps, "isLocked" | "onPress"> {
  group: { title: string; order: number };
  imageKey: string;
  caption: string;
}

/** The tile of a topic or a dictionary topic. */
export function GroupTile({ group, imageKey, caption, ...props }: GroupTileProps): ReactElement {
  return (
    <Tile
      {...props}
      picture={<ObjectPicture imageKey={imageKey} colorIndex={group.order} style={TILE_PICTURE_STYLE} />}
    >
      <AppText variant="label">{group.title}</AppText>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  text: { paddingHorizontal: TILE_PADDING, paddingVertical: 10 },
  lock: { position: "absolute", top: 8, right: 8 },
});
