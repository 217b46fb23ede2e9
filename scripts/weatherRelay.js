// The weather service sends no CORS headers, so a browser reaches it through the server that serves
// the app. Plain JavaScript, because Metro's config loads it.
const WEATHER = require("../utils/weather/service.json");

// Just past the app's own timeout, so that the app decides what slow means.
const GIVE_UP_MS = WEATHER.timeoutMs + 2000;

/**
 * Wraps a request handler so that the METAR path, and nothing else, is forwarded.
 * @template {(request: import("http").IncomingMessage, response: import("http").ServerResponse, next?: () => void) => unknown} Handler
 * @param {Handler} serve
 * @param {string} upstream
 * @returns {(...args: Parameters<Handler>) => Promise<unknown>}
 */
const withWeatherRelay =
  (serve, upstream = process.env.WEATHER_UPSTREAM || WEATHER.origin) =>
  async (request, response, next) => {
    if (!request.url?.startsWith(`${WEATHER.path}?`))
      return serve(request, response, next);
    try {
      const reply = await fetch(new URL(request.url, upstream), {
        headers: { "user-agent": WEATHER.userAgent },
        redirect: "manual",
        signal: AbortSignal.timeout(GIVE_UP_MS),
      });
      const body = Buffer.from(await reply.arrayBuffer());
      return response
        .writeHead(reply.status, {
          [WEATHER.relayHeader]: "1",
          "content-type": "application/json",
          "cache-control": "no-store",
        })
        .end(body);
    } catch {
      // To the app this is then what it is: no network.
      return response.destroy();
    }
  };

module.exports = { withWeatherRelay };
