import { once } from "node:events";
import net, { type AddressInfo, type Socket } from "node:net";

/** A loopback TCP proxy that imitates a restart without touching the shared database server. */
export interface DatabaseProxy {
  databaseUrl: string;
  /** Drops every connection, and refuses new ones. */
  stop(): Promise<void>;
  restart(): Promise<void>;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const targetUrl = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = net.createServer(clientSocket => {
    const databaseSocket = net.connect(Number(targetUrl.port || 5432), targetUrl.hostname);
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    for (const socket of [clientSocket, databaseSocket]) {
      sockets.add(socket);
      socket.on("error", () => [clientSocket, databaseSocket].forEach(end => end.destroy()));
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;
  return {
    databaseUrl: proxyUrl.href,
    async stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
      await once(server, "close");
    },
    async restart() {
      await once(server.listen(port, "127.0.0.1"), "listening");
    },
  };
}
