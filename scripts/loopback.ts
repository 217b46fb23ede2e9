import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

interface LoopbackServer {
  origin: string;
  stop: () => Promise<void>;
}

/** Serves on a free port of this machine only. */
const serveOnLoopback = async (
  handler: RequestListener,
): Promise<LoopbackServer> => {
  const server = createServer(handler);
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
};

export { serveOnLoopback };
export type { LoopbackServer };
