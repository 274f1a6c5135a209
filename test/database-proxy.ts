import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

const DEFAULT_POSTGRES_PORT = 5432;

/** "cut" closes every connection, and "stalled" keeps them open but discards their data. */
type ProxyMode = "forwarding" | "cut" | "stalled";

/** Starts a loopback TCP proxy to `databaseUrl`, which simulates an outage without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = "forwarding";

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on("data", (data) => mode === "forwarding" && destination.write(data));
    source.on("error", () => {}).on("close", () => destination.end());
  }

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    if (mode === "cut") {
      sockets.forEach((socket) => socket.destroy());
    }
  }

  const server = createServer((clientSocket) => {
    if (mode === "cut") {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    setMode,
    async stop() {
      setMode("cut");
      await once(server.close(), "close");
    },
  };
}
