import { explain } from "../utils/text/explain";

/** Runs a script's main function with its arguments. A failure prints one line and exits with 2. */
const runCommand = (main: (args: string[]) => Promise<void>): void => {
  main(process.argv.slice(2)).catch((error) => {
    console.error(explain(error));
    process.exit(2);
  });
};

export { runCommand };
