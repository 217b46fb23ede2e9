// Runs the app's own functions from a terminal and prints one line of JSON per request.
import { createInterface } from "node:readline";
import { AIRPORT_TOPICS } from "./inspect/airports";
import { inspectBindings } from "./inspect/bindings";
import { inspectMetar } from "./inspect/metar";
import { inspectPlan } from "./inspect/plan";
import type { Topic } from "./inspect/topic";
import { runCommand } from "./runCommand";

const TOPICS: Record<string, Topic> = {
  bindings: inspectBindings,
  ...AIRPORT_TOPICS,
  metar: inspectMetar,
  plan: inspectPlan,
};

const inspect = async ([name, ...args]: string[]): Promise<void> => {
  if (!Object.hasOwn(TOPICS, name))
    throw new Error(
      `Usage: npm run -s inspect -- ${Object.keys(TOPICS).join("|")} …`,
    );
  const lines = (): AsyncIterable<string> =>
    createInterface({ input: process.stdin, crlfDelay: Infinity });
  for await (const answer of TOPICS[name](args, lines))
    console.log(JSON.stringify(answer));
};

// A closed pipe, as after `| head`, is no failure.
process.stdout.on("error", () => process.exit());

runCommand(inspect);
