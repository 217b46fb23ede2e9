// Prints, as JSON, the lines at which the source on standard input does not parse in the named language.
const { readFileSync } = require("fs");
const { Language, Parser } = require("web-tree-sitter");

const brokenLines = (node) =>
  node.isError || node.isMissing
    ? [node.startPosition.row + 1]
    : node.children.flatMap(brokenLines);

Parser.init().then(async () => {
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      require.resolve(
        `tree-sitter-wasms/out/tree-sitter-${process.argv[2]}.wasm`,
      ),
    ),
  );
  const { rootNode } = parser.parse(readFileSync(0, "utf8"));
  const lines = brokenLines(rootNode);
  console.log(
    JSON.stringify(rootNode.hasError && lines.length === 0 ? [0] : lines),
  );
});
