import { getWordForm, splitTokens } from "@/lib/georgian/tokens";

import type { ContentError } from "./content-error";
import type { PhraseSource, WordSource } from "./source-schema";
import type { Located, Sources } from "./sources";

export interface WordLinks {
  /** Maps a phrase id to the word id of each of its tokens. Complete only when `errors` is empty. */
  wordIdsByPhraseId: Map<string, string[]>;
  errors: ContentError[];
}

/** Links each token to the one word that lists its form, or to the word that the phrase's `senses` names. */
export function linkWords({ phrases, words }: Sources): WordLinks {
  const wordsByForm = new Map<string, WordSource[]>();
  for (const word of words) {
    for (const form of new Set([word.ka, ...Object.keys(word.forms)])) {
      wordsByForm.set(form, [...(wordsByForm.get(form) ?? []), word]);
    }
  }

  const links: WordLinks = { wordIdsByPhraseId: new Map(), errors: [] };
  for (const phrase of phrases) {
    const { wordIds, errors } = linkPhrase(phrase, wordsByForm);
    links.wordIdsByPhraseId.set(phrase.id, wordIds);
    links.errors.push(...errors);
  }
  return links;
}

function linkPhrase(
  phrase: Located<PhraseSource>,
  wordsByForm: Map<string, WordSource[]>,
): { wordIds: string[]; errors: ContentError[] } {
  const forms = splitTokens(phrase.ka).map(getWordForm);
  const wordIds: string[] = [];
  const errors: ContentError[] = [];

  forms.forEach((form, tokenIndex) => {
    const candidates = wordsByForm.get(form) ?? [];
    const sense = phrase.senses[form];
    const occurrenceIndex = forms.slice(0, tokenIndex).filter((previousForm) => previousForm === form).length;
    const senseId = Array.isArray(sense) ? sense[occurrenceIndex] : sense;
    const [word, ...otherWords] = candidates.filter(({ id }) => senseId === undefined || id === senseId);
    if (word && otherWords.length === 0) {
      wordIds.push(word.id);
    } else {
      const location = senseId === undefined ? phrase.getLocation("ka") : phrase.getLocation("senses", form);
      errors.push({ ...location, message: describeLinkError(form, candidates, senseId) });
    }
  });

  for (const [form, sense] of Object.entries(phrase.senses)) {
    const occurrenceCount = forms.filter((tokenForm) => tokenForm === form).length;
    if (occurrenceCount === 0) {
      errors.push({ ...phrase.getLocation("senses", form), message: `senses: The phrase does not contain "${form}".` });
    } else if (Array.isArray(sense) && sense.length !== occurrenceCount) {
      errors.push({
        ...phrase.getLocation("senses", form),
        message: `senses: Expected one word id for each occurrence of "${form}": ${occurrenceCount}, not ${sense.length}.`,
      });
    }
  }
  return { wordIds, errors };
}

function describeLinkError(form: string, candidates: WordSource[], senseId: string | undefined): string {
  if (candidates.length === 0) {
    return `Unknown word form "${form}". Add it under words/, as a word or to a word's forms.`;
  }
  const choices = candidates.map(({ id, en }) => `${id} (${en})`).join(", ");
  return senseId === undefined
    ? `Ambiguous word form "${form}". Add "senses: { ${form}: <word id> }" with one of: ${choices}.`
    : `senses: No word with the id "${senseId}" has the form "${form}". Use one of: ${choices}.`;
}
