const MEGABYTE = 1_000_000;

/** A first download starts only when the free storage exceeds this. */
export function getRequiredBytes(archiveBytes: number): number {
  return 2 * archiveBytes;
}

/** Formats `bytes` as megabytes with one decimal, rounded up, without the unit. */
export function formatMegabytes(bytes: number): string {
  return (Math.ceil((bytes * 10) / MEGABYTE) / 10).toFixed(1);
}
