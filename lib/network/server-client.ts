import { type ContentVersion, contentVersionSchema } from "../pack/schema";
import type { Report } from "../reports/schema";
import { runWithTimeout } from "./timeout";

const REQUEST_TIMEOUT_MS = 15_000;
const PACK_TIMEOUT_MS = 120_000;

export interface ServerClient {
  getClipUrl(audioKey: string): string;
  getArchiveUrl(archiveKey: string): string;
  fetchContentVersion(): Promise<ContentVersion>;
  /** On Android, a connection that drops midway resolves to truncated text. */
  fetchPackText(version: number): Promise<string>;
  /** Resolves to whether the server stored `report`. Rejects when there is no response. */
  postReport(report: Report): Promise<boolean>;
}

export function createServerClient(serverUrl: string): ServerClient {
  const baseUrl = serverUrl.replace(/\/$/, "");

  async function fetchSuccessful(path: string, signal: AbortSignal): Promise<Response> {
    const response = await fetch(baseUrl + path, { signal });
    if (!response.ok) {
      throw new Error(`GET ${path} returned status ${response.status}.`);
    }
    return response;
  }

  return {
    getClipUrl: (audioKey) => `${baseUrl}/audio/${audioKey}`,
    getArchiveUrl: (archiveKey) => `${baseUrl}/audio/archive/${archiveKey}`,

    fetchContentVersion: () =>
      runWithTimeout(REQUEST_TIMEOUT_MS, async (signal) => {
        const response = await fetchSuccessful("/content/version", signal);
        return contentVersionSchema.parse(await response.json());
      }),

    fetchPackText: (version) =>
      runWithTimeout(PACK_TIMEOUT_MS, async (signal) => {
        const response = await fetchSuccessful(`/content/pack/${version}`, signal);
        return response.text();
      }),

    postReport: (report) =>
      runWithTimeout(REQUEST_TIMEOUT_MS, async (signal) => {
        const response = await fetch(`${baseUrl}/reports`, {
          method: "POST",
          headers: { "content-type": "application/json" },
          body: JSON.stringify(report),
          signal,
        });
        // A captive portal answers 200.
        return response.status === 201;
      }),
  };
}
