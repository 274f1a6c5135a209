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
    synthesize(text: string, onChunk: (samples: Int16Array, events: SynthesisEvent[]) => void): void;
  }

  export default function loadModule(): Promise<{ HEAPU8: Uint8Array; eSpeakNGWorker: new () => Synthesizer }>;
}
