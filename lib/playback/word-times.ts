import type { TimeSpan } from "../pack/schema";

export const NO_TOKEN = -1;

/** Returns the index of the token that is spoken at `positionMs`, or `NO_TOKEN`. */
export function findTokenIndex(times: TimeSpan[], positionMs: number): number {
  return times.findIndex(({ startMs, endMs }) => startMs <= positionMs && positionMs < endMs);
}

/** Returns the first position after `positionMs` at which the spoken token changes, or `Infinity`. */
export function findNextBoundaryMs(times: TimeSpan[], positionMs: number): number {
  const span = times.find(({ endMs }) => positionMs < endMs);
  if (!span) {
    return Infinity;
  }
  return positionMs < span.startMs ? span.startMs : span.endMs;
}
