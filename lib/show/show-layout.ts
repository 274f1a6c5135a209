import type { Size } from "./fit-text";

const TEXT_MARGIN = 12;
const NARROW_WIDTH = 500;
/** Four lines of translation between the two buttons. */
const NARROW_FOOTER_HEIGHT = 92;
/** Two lines of translation. */
const WIDE_FOOTER_HEIGHT = 60;

/** Divides the safe area. It depends on no measurement, so a rotation is refitted in the same render. */
export function getShowLayout(safeArea: Size): { textArea: Size; footerHeight: number } {
  const footerHeight = safeArea.width < NARROW_WIDTH ? NARROW_FOOTER_HEIGHT : WIDE_FOOTER_HEIGHT;
  return {
    textArea: { width: safeArea.width - 2 * TEXT_MARGIN, height: safeArea.height - footerHeight },
    footerHeight,
  };
}
