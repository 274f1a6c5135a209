import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { OBJECTS, SCENES } from "@/assets/pictures";
import { useTheme } from "@/lib/contexts/theme-context";
import { useCatalog } from "@/lib/hooks/use-pack";
import type { Situation } from "@/lib/pack/schema";

import { Icon } from "./icon";

interface ObjectPictureProps {
  imageKey: string | undefined;
  /** Selects the ground from the theme's tile colours. */
  colorIndex: number;
  style: StyleProp<ViewStyle>;
  /** Shown when the app has no picture for `imageKey`. */
  fallback?: ReactNode;
}

export function ObjectPicture({ imageKey, colorIndex, style, fallback }: ObjectPictureProps): ReactElement {
  const { tileColors } = useTheme();
  const source = OBJECTS[imageKey ?? ""]?.();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: tileColors[colorIndex % tileColors.length] }, style]}>
      {source === undefined ? (
        (fallback ?? <Icon name="topics" size={36} color="accent" />)
      ) : (
        <Image source={source} recyclingKey={imageKey} contentFit="contain" style={styles.object} />
      )}
    </View>
  );
}

interface ScenePictureProps {
  situation: Situation;
  /** `page` shows the whole scene and extends its top and bottom colours. The others crop it to fill the frame. */
  variant: "thumbnail" | "header" | "page";
  style: StyleProp<ViewStyle>;
}

/** A situation's scene, or its topic's icon when a newer pack names a scene that the app lacks. */
export function ScenePicture({ situation, variant, style }: ScenePictureProps): ReactElement {
  const topic = useCatalog().topics.find(({ id }) => id === situation.topicId);
  const scene = SCENES[situation.imageKey]?.();
  if (!scene) {
    return <ObjectPicture imageKey={topic?.iconKey} colorIndex={topic?.order ?? 0} style={style} />;
  }
  return (
    <View aria-hidden testID={`scene-${variant}`} style={[styles.frame, { backgroundColor: scene.topColor }, style]}>
      <View style={[styles.lowerHalf, { backgroundColor: scene.bottomColor }]} />
      <Image
        source={variant === "thumbnail" ? scene.thumbnail : scene.image}
        contentPosition={SCENE_CROP}
        style={variant === "page" ? styles.square : StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** At 4:3 this shows a scene from 15% to 90% of its height, where its figures stand. */
const SCENE_CROP = { top: "60%", left: "50%" };

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  object: { width: "76%", height: "76%" },
  lowerHalf: { position: "absolute", top: "50%", right: 0, bottom: 0, left: 0 },
  square: { width: "100%", aspectRatio: 1 },
});
