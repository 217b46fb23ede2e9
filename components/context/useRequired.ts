import { type Context, use } from "react";

/** Reads a context that has no sensible default. */
const useRequired = <Value>(context: Context<Value | null>): Value => {
  const value = use(context);
  if (value === null)
    throw new Error("A provider is missing above this component.");
  return value;
};

export { useRequired };
