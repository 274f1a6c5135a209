/** The silence around the speech in every clip, because audio outputs drop a clip's edges while they start and stop. */
export const LEADING_SILENCE_MS = 160;
export const TRAILING_SILENCE_MS = 200;
