import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";

export type Fault =
  /** Resets the connection without a response. */
  | { type: "refuse" }
  /** Never responds. */
  | { type: "hang" }
  /** Sends `offset` bytes of the body, then closes the connection (`cut`) or leaves it idle (`stall`). */
  | { type: "cut" | "stall"; offset: number }
  /** Inverts the body's byte at `offset`. */
  | { type: "flip"; offset: number }
  /** Forwards the request without its Range header. */
  | { type: "ignoreRange" }
  | { type: "respond"; status: number; headers?: http.OutgoingHttpHeaders; body?: Uint8Array | string };

export const CAPTIVE_PORTAL: Fault = {
  type: "respond",
  status: 200,
  headers: { "content-type": "text/html; charset=utf-8" },
  body: "<html><body>Enter your room number</body></html>",
};

export interface ProxiedRequest {
  path: string;
  range: string | undefined;
  /** The body bytes handed to the socket, whether or not the client read them. */
  sentBytes: number;
  isOpen: boolean;
  /** The proxy will send no more of this response. */
  isStalled: boolean;
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

/** Starts a loopback HTTP proxy to `targetUrl`. It records requests and applies the fault that `selectFault` returns. */
export async function startFaultProxy(targetUrl: string) {
  const agent = new http.Agent({ keepAlive: true });

  async function fetchUpstream({ path, range }: ProxiedRequest, fault: Fault | undefined) {
    const headers = { "accept-encoding": "gzip", ...(range && fault?.type !== "ignoreRange" && { range }) };
    const [response] = (await once(http.get(targetUrl + path, { agent, headers }), "response")) as [
      http.IncomingMessage,
    ];
    return { status: response.statusCode!, headers: response.headers, body: Buffer.concat(await response.toArray()) };
  }

  async function handleRequest({ url, headers: { range } }: http.IncomingMessage, response: http.ServerResponse) {
    const request = { path: url!, range, sentBytes: 0, isOpen: true, isStalled: false };
    proxy.requests.push(request);
    response.on("close", () => (request.isOpen = false));
    const fault = proxy.selectFault(request);
    switch (fault?.type) {
      case "hang":
        request.isStalled = true;
        return;
      case "refuse":
        return response.destroy();
      case "respond":
        return response
          .writeHead(fault.status, { "content-length": fault.body?.length ?? 0, ...fault.headers })
          .end(fault.body);
    }

    const { status, headers, body } = await fetchUpstream(request, fault);
    response.writeHead(status, headers);
    if (fault?.type === "cut" || fault?.type === "stall") {
      request.sentBytes = fault.offset % body.length;
      request.isStalled = fault.type === "stall";
      response.flushHeaders();
      return response.write(body.subarray(0, request.sentBytes), () => fault.type === "cut" && response.socket?.end());
    }
    if (fault?.type === "flip") {
      body[fault.offset % body.length]! ^= 0xff;
    }
    request.sentBytes = body.length;
    response.end(body);
  }

  const server = http.createServer((request, response) =>
    handleRequest(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");

  const proxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [] as ProxiedRequest[],
    selectFault: (() => undefined) as (request: ProxiedRequest) => Fault | undefined,
    async close() {
      agent.destroy();
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
  return proxy;
}
