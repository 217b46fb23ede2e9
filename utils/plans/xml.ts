import { XMLParser, XMLValidator } from "fast-xml-parser";
import { explain } from "../text/explain";
import { NESTING_LIMIT, PlanError } from "./limits";

/** The parser's ordered form: one key, the tag, holds the children, and ":@" holds the attributes. */
type XmlNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  ignoreAttributes: (name) => name !== "id",
  attributeNamePrefix: "",
  // Otherwise the fix "1E2" becomes the number 100.
  parseTagValue: false,
  // Decodes "&#176;". A file cannot declare entities, so decoding only ever shortens its text.
  htmlEntities: true,
  processEntities: {
    maxTotalExpansions: Infinity,
    maxExpandedLength: Infinity,
  },
  maxNestedTags: NESTING_LIMIT,
});

const parse = (text: string): XmlNode[] => {
  try {
    return parser.parse(text) as XmlNode[];
  } catch (error) {
    throw new PlanError(
      /nested/i.test(explain(error))
        ? `It is nested more than ${NESTING_LIMIT} levels deep.`
        : "It is cut off or damaged.",
    );
  }
};

const readXml = (text: string): XmlNode[] => {
  if (text.includes("<!ENTITY"))
    throw new PlanError(
      "It declares XML entities, which no flight plan needs.",
    );
  const nodes = parse(text);
  // The parser accepts a cut-off file, so it is checked too. Some tools leave "&" bare in a title, which is harmless.
  const verdict = XMLValidator.validate(text.replaceAll("&", " "));
  if (verdict === true) return nodes;
  throw new PlanError(
    verdict.err.code === "InvalidTag" && verdict.err.line > 1
      ? `It is cut off or damaged near line ${verdict.err.line}.`
      : "It is cut off or damaged.",
  );
};

const tagOf = (node: XmlNode): string =>
  Object.keys(node).find((key) => key !== ":@") ?? "";

const childrenOf = (node: XmlNode): XmlNode[] => {
  const content = node[tagOf(node)];
  return Array.isArray(content) ? (content as XmlNode[]) : [];
};

/** Every element with this tag, at any depth, in the file's order. */
const findAll = (
  nodes: readonly XmlNode[],
  tag: string,
  found: XmlNode[] = [],
): XmlNode[] => {
  for (const node of nodes) {
    if (tag in node) found.push(node);
    else findAll(childrenOf(node), tag, found);
  }
  return found;
};

const textOf = (node: XmlNode): string =>
  childrenOf(node)
    .map((child) => child["#text"] ?? "")
    .join(" ")
    .trim();

/** The text of the element at this path of tags below a node. */
const textAt = (node: XmlNode, ...path: string[]): string | undefined => {
  const found = path.reduce<XmlNode | undefined>(
    (parent, tag) => parent && childrenOf(parent).find((child) => tag in child),
    node,
  );
  return found && textOf(found);
};

const idOf = (node: XmlNode): string | undefined =>
  (node[":@"] as { id?: string } | undefined)?.id;

export { childrenOf, findAll, idOf, readXml, textAt, textOf };
export type { XmlNode };
