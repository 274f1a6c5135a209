/** The number of leading hexadecimal SHA-256 digits in a key. */
const KEY_DIGIT_COUNT = 20;

export const AUDIO_KEY_PATTERN = new RegExp(`^[0-9a-f]{${KEY_DIGIT_COUNT}}\\.mp3$`);
export const ARCHIVE_KEY_PATTERN = new RegExp(`^[0-9a-f]{${KEY_DIGIT_COUNT}}\\.zip$`);

/** Returns the key of the clip or archive whose bytes hash to `sha256Hex`. iOS selects a decoder by the extension. */
export function formatKey(sha256Hex: string, extension: "mp3" | "zip"): string {
  return `${sha256Hex.slice(0, KEY_DIGIT_COUNT)}.${extension}`;
}
