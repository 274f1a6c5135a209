/**
 * - `connection`: the request failed, stalled or was answered by something other than the server.
 * - `damaged`: the archive's bytes do not match the pack.
 * - `space`: the free-space rule refused a first start.
 */
type DownloadErrorKind = "connection" | "damaged" | "space";

/** Any other error during a download comes from the disk. */
export class DownloadError extends Error {
  constructor(
    readonly kind: DownloadErrorKind,
    message: string,
  ) {
    super(message);
  }
}
