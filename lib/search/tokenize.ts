const MTAVRULI_OFFSET = "Ა".charCodeAt(0) - "ა".charCodeAt(0);
const WORD_PATTERN = /[a-z]+(?:'[a-z]+)*|\d+|[ა-ჰ]+/gi;

function normalizeCharacter(character: string): string {
  if (/[’‘ʼʻ`´′]/.test(character)) {
    return "'";
  }
  // `toLowerCase` uses the system's Unicode tables on Hermes, and those of older phones predate Mtavruli.
  if (/[Ა-Ჰ]/.test(character)) {
    return String.fromCharCode(character.charCodeAt(0) - MTAVRULI_OFFSET);
  }
  return character.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
}

/**
 * Splits `text` into Latin words, numbers and Mkhedruli words, without diacritics.
 * A Latin word keeps its case and its inner apostrophes, whose meaning depends on its language.
 */
export function tokenizeText(text: string): string[] {
  return text.replace(/[^ -~]|`/g, normalizeCharacter).match(WORD_PATTERN) ?? [];
}

/** A faster `tokenizeText` for the pack's Georgian, which has only Mkhedruli letters and punctuation. */
export function tokenizeGeorgian(text: string): string[] {
  return text.match(/[ა-ჰ]+/g) ?? [];
}

export function isGeorgian(token: string): boolean {
  return /^[ა-ჰ]/.test(token);
}
