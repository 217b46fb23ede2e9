import { existsSync } from "node:fs";
import path from "node:path";
import serveFiles from "serve-handler";
import { type LoopbackServer, serveOnLoopback } from "./loopback";
import { withWeatherRelay } from "./weatherRelay";
import type { RequestListener } from "node:http";

const EXPORT_FOLDER = process.env.WEB_EXPORT ?? path.join(__dirname, "../dist");

/** Serves the web export to browser tests and the benchmark. Without an upstream it is a plain static host. */
const serveExport = (weatherUpstream?: string): Promise<LoopbackServer> => {
  if (!existsSync(path.join(EXPORT_FOLDER, "index.html")))
    throw new Error("There is no web export. Run: npm run export:web");
  const files: RequestListener = (request, response) =>
    void serveFiles(request, response, { public: EXPORT_FOLDER });
  return serveOnLoopback(
    weatherUpstream ? withWeatherRelay(files, weatherUpstream) : files,
  );
};

export { serveExport };
