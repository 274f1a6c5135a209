declare module "@echogarden/espeak-ng-emscripten" {
  export interface SynthesisEvent {
    type: "word" | "phoneme" | "sentence" | "end" | "samplerate";
    /** The 1-based character index in the input text. */
    text_position: number;
    /** Milliseconds from the first sample. */
    audio_position: number;
    /** For a phoneme event, its IPA symbol, or an empty string for a pause. */
    id?: string | number;
  }

  interface Synthesizer {
    set_voice(name: string): void;
    set_volume(volume: number): void;
    set_rate(wordsPerMinute: number): void;
    /** `textPointer` is the heap address of a NUL-terminated UTF-8 string. */
    synthesize(textPointer: number, onChunk: (samples: Int16Array, events: SynthesisEvent[]) => void): void;
  }

  export default function loadModule(): Promise<{ HEAPU8: Uint8Array; _malloc(byteCount: number): number; eSpeakNGWorker: new () => Synthesizer }>;
}
