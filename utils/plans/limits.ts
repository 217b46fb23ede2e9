import { formatWhole } from "../text/quantity";

const PLAN_BYTES_LIMIT = 20_000_000;
const POINT_LIMIT = 50_000;
const NESTING_LIMIT = 100;

/** A plan that cannot be used. Its message is the cause, for the line under "Couldn't read this flight plan". */
class PlanError extends Error {}

const checkPlanSize = (bytes: number): void => {
  if (bytes > PLAN_BYTES_LIMIT)
    throw new PlanError(`It is larger than ${PLAN_BYTES_LIMIT / 1e6} MB.`);
};

const checkPointCount = (count: number): void => {
  if (count > POINT_LIMIT)
    throw new PlanError(`It has more than ${formatWhole(POINT_LIMIT)} points.`);
};

/** Refuses text in which a pattern marks too many points, without reading past the limit. */
const checkPointMarks = (text: string, mark: RegExp): void => {
  const pattern = new RegExp(mark, "g");
  for (let count = 1; pattern.test(text); count++) checkPointCount(count);
};

export {
  checkPlanSize,
  checkPointCount,
  checkPointMarks,
  NESTING_LIMIT,
  PlanError,
};
