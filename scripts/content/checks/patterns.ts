import { getWordForm, PATTERN_SLOT, splitTokens } from "@/lib/georgian/tokens";

import type { ContentError } from "../content-error";
import type { Sources } from "../sources";

const MIN_FILLER_COUNT = 2;

/** Returns the token index of the slot in `frame`, or -1. */
export function findSlotIndex(frame: string): number {
  return splitTokens(frame).map(getWordForm).indexOf(PATTERN_SLOT);
}

/** Checks that each frame has one slot and that each filler equals its frame outside the slot. */
export function checkPatterns({ patterns, phrases }: Sources): ContentError[] {
  const errors: ContentError[] = [];
  const fillers = phrases.filter((phrase) => phrase.pattern !== undefined);

  for (const pattern of patterns) {
    for (const fieldName of ["en", "ka"] as const) {
      if (pattern[fieldName].split(PATTERN_SLOT).length !== 2) {
        errors.push({ ...pattern.getLocation(fieldName), message: `A frame contains ${PATTERN_SLOT} exactly once.` });
      }
    }
    if (pattern.ka.includes(PATTERN_SLOT) && findSlotIndex(pattern.ka) === -1) {
      errors.push({ ...pattern.getLocation("ka"), message: `${PATTERN_SLOT} replaces a whole word, with its ending.` });
    }
    if (fillers.filter((filler) => filler.pattern === pattern.id).length < MIN_FILLER_COUNT) {
      errors.push({
        ...pattern.getLocation("id"),
        message: `Pattern "${pattern.id}" has fewer than ${MIN_FILLER_COUNT} fillers.`,
      });
    }
  }

  for (const filler of fillers) {
    const pattern = patterns.find(({ id }) => id === filler.pattern);
    if (!pattern) {
      errors.push({ ...filler.getLocation("pattern"), message: `Unknown pattern "${filler.pattern}".` });
    } else if (findSlotIndex(pattern.ka) !== -1 && !matchesFrame(filler.ka, pattern.ka)) {
      errors.push({
        ...filler.getLocation("ka"),
        message: `"${filler.ka}" differs from the frame "${pattern.ka}" outside its one-word slot.`,
      });
    }
  }
  return errors;
}

function matchesFrame(georgian: string, frame: string): boolean {
  const forms = splitTokens(georgian).map(getWordForm);
  const frameForms = splitTokens(frame).map(getWordForm);
  return (
    forms.length === frameForms.length &&
    frameForms.every((form, index) => form === PATTERN_SLOT || form === forms[index])
  );
}
