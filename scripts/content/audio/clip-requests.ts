import type { TimeSpan } from "@/lib/pack/schema";

import type { Sources } from "../sources";
import type { Recording } from "./recordings";

const PHRASE_WORDS_PER_MINUTE = 150;
const HEADWORD_WORDS_PER_MINUTE = 130;

export type ClipRequest = Recording | { text: string; wordsPerMinute: number };

export interface Clip {
  audioKey: string;
  times: TimeSpan[];
}

/** A clip's name is the id of its phrase or word. A phrase's slow clip adds a suffix. */
export function getSlowClipName(phraseId: string): string {
  return `${phraseId}.slow`;
}

/** Maps the name of each clip that `sources` needs to its request, in archive order. */
export function listClipRequests({ phrases, words, recordings }: Sources): Map<string, ClipRequest> {
  // A phrase that recurs in another situation shares the recording of any occurrence.
  const recordedIdByText = new Map(phrases.filter(({ id }) => recordings.has(id)).map(({ id, ka }) => [ka, id]));
  const requests = new Map<string, ClipRequest>();

  for (const { id, ka } of phrases) {
    const recordedId = recordings.has(id) ? id : (recordedIdByText.get(ka) ?? id);
    requests.set(id, recordings.get(recordedId) ?? { text: ka, wordsPerMinute: PHRASE_WORDS_PER_MINUTE });
    const slowRecording = recordings.get(getSlowClipName(id)) ?? recordings.get(getSlowClipName(recordedId));
    if (slowRecording) {
      requests.set(getSlowClipName(id), slowRecording);
    }
  }
  for (const { id, ka } of words) {
    requests.set(id, recordings.get(id) ?? { text: ka, wordsPerMinute: HEADWORD_WORDS_PER_MINUTE });
  }
  return requests;
}
