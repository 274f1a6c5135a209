/** The placeholder for the variable word in a pattern frame. */
export const PATTERN_SLOT = "___";

/** Splits `text` into tokens. Each token keeps its punctuation, so joining them with spaces restores `text`. */
export function splitTokens(text: string): string[] {
  return text.split(" ");
}

/** Returns the word form in a token's `surface`, without its punctuation. An inner hyphen is part of the form. */
export function getWordForm(surface: string): string {
  return surface.replace(/^[,.?!-]+|[,.?!-]+$/g, "");
}
