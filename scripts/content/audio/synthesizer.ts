import loadEspeak, { type SynthesisEvent } from "@echogarden/espeak-ng-emscripten";

import { splitTokens } from "@/lib/georgian/tokens";
import type { TimeSpan } from "@/lib/pack/schema";

import type { Speech } from "./speech";

const VOLUME = 80;
const INT16_RANGE = 32_768;

export type SynthesizeSpeech = (text: string, wordsPerMinute: number) => Speech;

/** Loads the Georgian voice of eSpeak NG. */
export async function loadSynthesizer(): Promise<SynthesizeSpeech> {
  const espeak = await loadEspeak();
  const synthesizer = new espeak.eSpeakNGWorker();
  synthesizer.set_voice("ka");
  synthesizer.set_volume(VOLUME);
  const initialHeap = espeak.HEAPU8.slice();

  return (text, wordsPerMinute) => {
    // eSpeak's output depends on its previous input. Restoring the heap makes each clip independent of build order.
    espeak.HEAPU8.set(initialHeap);
    synthesizer.set_rate(wordsPerMinute);
    // The binding copies a string to a buffer that it tracks in JavaScript, and restoring the heap frees that buffer
    // once a text of about 128 bytes has made it grow. A pointer bypasses it.
    const textBytes = Buffer.from(`${text}\0`);
    const textPointer = espeak._malloc(textBytes.length);
    espeak.HEAPU8.set(textBytes, textPointer);

    const chunks: Uint8Array[] = [];
    const events: SynthesisEvent[] = [];
    synthesizer.synthesize(textPointer, (chunkSamples, chunkEvents) => {
      chunks.push(new Uint8Array(chunkSamples.buffer));
      events.push(...chunkEvents);
    });
    const pcmSamples = new Int16Array(new Uint8Array(Buffer.concat(chunks)).buffer);
    return {
      samples: new Float32Array(pcmSamples).map((sample) => sample / INT16_RANGE),
      times: getTokenTimes(text, events),
    };
  };
}

/** Takes each time from the phoneme events, because a word event precedes the sound by up to 56 ms. */
function getTokenTimes(text: string, events: SynthesisEvent[]): TimeSpan[] {
  const phonemes: { tokenIndex: number | null; startMs: number }[] = [];
  let currentTokenIndex = 0;
  for (const event of events) {
    if (event.type === "word") {
      currentTokenIndex = splitTokens(text.slice(0, event.text_position)).length - 1;
    } else if (event.type === "phoneme") {
      phonemes.push({ tokenIndex: event.id === "" ? null : currentTokenIndex, startMs: event.audio_position });
    }
  }

  return splitTokens(text).map((surface, tokenIndex) => {
    const firstPhoneme = phonemes.find((phoneme) => phoneme.tokenIndex === tokenIndex);
    const nextPhoneme = phonemes[phonemes.findLastIndex((phoneme) => phoneme.tokenIndex === tokenIndex) + 1];
    if (!firstPhoneme || !nextPhoneme) {
      throw new Error(`eSpeak reported no phonemes for the token "${surface}" in "${text}".`);
    }
    return { startMs: firstPhoneme.startMs, endMs: nextPhoneme.startMs };
  });
}
