import { readFileSync, statSync } from "node:fs";
import { checkPlanSize } from "../../utils/plans/limits";
import { parsePlan } from "../../utils/plans/parsePlan";
import { PLAN_REFUSED } from "../../utils/plans/wording";
import { explain } from "../../utils/text/explain";
import type { Topic } from "./topic";

const inspectPlan: Topic = async function* (files) {
  if (files.length === 0)
    throw new Error("Name one or more KML, PLN or FMS files.");
  for (const file of files) {
    try {
      checkPlanSize(statSync(file).size);
      yield parsePlan(readFileSync(file));
    } catch (error) {
      yield { error: `${PLAN_REFUSED}\n${explain(error)}` };
    }
  }
};

export { inspectPlan };
