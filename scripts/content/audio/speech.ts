import type { TimeSpan } from "@/lib/pack/schema";

export const SAMPLE_RATE = 22_050;

/** A spoken text, whether synthesised or recorded. */
export interface Speech {
  /** Mono samples from -1 to 1 at `SAMPLE_RATE`. */
  samples: Float32Array;
  /** The time span of each token, from the first sample. */
  times: TimeSpan[];
}
