import { formatDegrees } from "../geo/format";
import type { Runway } from "./airport";

/** "Runway 10L / 28R", or a helipad with its one identifier. */
const runwayName = ({ leIdent, heIdent }: Runway): string => {
  const idents = [...new Set([leIdent, heIdent])].filter(Boolean).join(" / ");
  return `${/^H\w*$/.test(idents) ? "Helipad" : "Runway"} ${idents}`.trim();
};

/** The heading of each end: "118°T / 298°T", or "≈100°M / ≈280°M" when it comes from the number. */
const runwayHeadings = ({
  leHeadingDeg,
  heIdent,
  headingFromNumber,
}: Runway): string => {
  if (leHeadingDeg === null) return "Unknown";
  const headings = heIdent
    ? [leHeadingDeg, leHeadingDeg + 180]
    : [leHeadingDeg];
  return headings
    .map((heading) =>
      headingFromNumber
        ? `≈${formatDegrees(heading)}M`
        : `${formatDegrees(heading)}T`,
    )
    .join(" / ");
};

export { runwayHeadings, runwayName };
