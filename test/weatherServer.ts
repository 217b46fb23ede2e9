import { type LoopbackServer, serveOnLoopback } from "../scripts/loopback";

interface Reply {
  status?: number;
  body?: unknown;
  /** The reply is held back until this settles. */
  after?: Promise<unknown>;
}

interface WeatherServer extends LoopbackServer {
  /** By station. One that is missing gets 204, as from the real service. */
  replies: Record<string, Reply>;
  requests: string[];
}

/** A made-up record in the service's shape, observed five minutes ago. */
const metarRecord = (icaoId: string, fields: object = {}): object => ({
  icaoId,
  rawOb: `METAR ${icaoId} 061156Z 28012G20KT 10SM FEW008 BKN025 14/09 A3002`,
  obsTime: Math.floor(Date.now() / 1000) - 300,
  wdir: 280,
  wspd: 12,
  wgst: 20,
  visib: "10+",
  altim: 1016.7,
  temp: 14.4,
  dewp: 8.9,
  cover: "BKN",
  clouds: [
    { cover: "FEW", base: 800 },
    { cover: "BKN", base: 2500 },
  ],
  fltCat: "MVFR",
  ...fields,
});

/** Stands in for the Aviation Weather Center, with its documented and observed answers. */
const startWeatherServer = async (): Promise<WeatherServer> => {
  const replies: WeatherServer["replies"] = {
    KSFO: { body: [metarRecord("KSFO")] },
  };
  const requests: string[] = [];
  const server = await serveOnLoopback(async ({ url = "" }, response) => {
    requests.push(url);
    const station = /^\/api\/data\/metar\?ids=(\w+)&format=json$/.exec(
      url,
    )?.[1];
    const reply: Reply = station
      ? (replies[station] ?? { status: 204 })
      : { status: 400, body: { status: "error" } };
    const { status = 200, body = "", after } = reply;
    await after;
    response
      .writeHead(status)
      .end(typeof body === "string" ? body : JSON.stringify(body));
  });
  return { ...server, replies, requests };
};

export { metarRecord, startWeatherServer };
export type { WeatherServer };
