import { once } from "node:events";
import { type IncomingMessage, type OutgoingHttpHeaders, request } from "node:http";
import { buffer } from "node:stream/consumers";

interface RequestOptions {
  method?: string;
  headers?: OutgoingHttpHeaders;
  body?: string | Buffer;
}

/** Sends one request on a new connection. Unlike `fetch`, it neither normalises `path` nor decompresses the body. */
export async function sendRequest(serverUrl: string, path: string, { body, ...options }: RequestOptions = {}) {
  const clientRequest = request(serverUrl, { ...options, path, agent: false }).end(body);
  const [response] = (await once(clientRequest, "response")) as [IncomingMessage];
  const bytes = await buffer(response);
  return { status: response.statusCode, headers: response.headers, bytes, parseJson: () => JSON.parse(String(bytes)) };
}
