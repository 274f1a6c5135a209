import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import type { ReactElement } from "react";

import { useTheme } from "@/lib/contexts/theme-context";
import type { ColorName } from "@/lib/theme";

const GLYPH_NAMES = {
  advice: "lightbulb-on-outline",
  back: "arrow-left",
  checked: "radiobox-marked",
  clear: "close-circle",
  close: "close",
  delete: "delete-outline",
  dictionary: "book-open-page-variant",
  done: "check-circle",
  download: "tray-arrow-down",
  error: "alert-circle-outline",
  flip: "rotate-3d-variant",
  fullScreen: "fullscreen",
  highlight: "gesture-tap",
  locked: "lock",
  next: "chevron-right",
  notFound: "map-marker-question-outline",
  offline: "wifi-off",
  pattern: "swap-horizontal",
  pause: "pause",
  play: "volume-high",
  previous: "chevron-left",
  report: "flag-outline",
  resume: "play",
  retry: "refresh",
  saved: "star",
  search: "magnify",
  settings: "cog",
  slow: "tortoise",
  stop: "stop",
  topics: "forum",
  unchecked: "radiobox-blank",
  unsaved: "star-outline",
} as const;

export type IconName = keyof typeof GLYPH_NAMES;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 24, color = "secondaryText" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={GLYPH_NAMES[name]}
      size={size}
      color={colors[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
