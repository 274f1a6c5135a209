import type { ViewStyle } from "react-native";

const LIGHT_PALETTE = {
  background: "#FBF6EE",
  card: "#FFFFFF",
  border: "#E9DECE",
  inputBorder: "#94847C",
  text: "#2B1D1F",
  secondaryText: "#6A5A57",
  accent: "#8E1F3F",
  onAccent: "#FFFFFF",
  accentSurface: "#F7E6E7",
  highlight: "#FFD479",
  onHighlight: "#1A1315",
  noteSurface: "#F5EAD6",
  error: "#B3261E",
  ripple: "#8E1F3F22",
  showBackground: "#FFFFFF",
  showText: "#000000",
};

export type ColorName = keyof typeof LIGHT_PALETTE;
type Palette = Record<ColorName, string>;

const DARK_PALETTE: Palette = {
  background: "#1A1315",
  card: "#2A2023",
  border: "#40333A",
  inputBorder: "#94847C",
  text: "#F7EFE6",
  secondaryText: "#C2B2AC",
  accent: "#F4A6BA",
  onAccent: "#3D0A1A",
  accentSurface: "#46252F",
  highlight: "#FFC857",
  onHighlight: "#1A1315",
  noteSurface: "#352B22",
  error: "#FFB4AB",
  ripple: "#F4A6BA22",
  showBackground: "#000000",
  showText: "#FFFFFF",
};

export interface Theme {
  colors: Palette;
  /** The grounds of picture tiles, used in rotation. */
  tileColors: string[];
  cardStyle: ViewStyle;
}

export const FONT_FAMILIES = { regular: "NotoSansGeorgian_400Regular", semibold: "NotoSansGeorgian_600SemiBold" };
export const CARD_RADIUS = 16;
export const SCREEN_PADDING = 16;
export const MIN_TARGET_SIZE = 44;
/** The lowest opacity at which the `text` colour keeps a contrast of 4.5. */
export const LOCKED_OPACITY = 0.66;
/** Lists and forms stop growing at this width. */
export const MAX_CONTENT_WIDTH = 860;
export const WIDE_LAYOUT_WIDTH = 700;

function deriveTheme(colors: Palette, tileColors: string[]): Theme {
  return {
    colors,
    tileColors,
    cardStyle: {
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: CARD_RADIUS,
      overflow: "hidden",
    },
  };
}

export const LIGHT_THEME = deriveTheme(LIGHT_PALETTE, ["#FBE1C3", "#D5E8E2", "#D9E5F6", "#F3D5D9", "#E9E7C6"]);
export const DARK_THEME = deriveTheme(DARK_PALETTE, ["#5C4631", "#34504A", "#3A4963", "#5E3943", "#4E4D33"]);
