import type { ReactElement } from "react";
import type { Runway } from "../../utils/airports/airport";
import { runwayHeadings, runwayName } from "../../utils/airports/runwayText";
import { formatFeet } from "../../utils/geo/format";
import Card from "../common/Card";
import Fact from "../common/Fact";

interface RunwayCardProps {
  runway: Runway;
}

const RunwayCard = ({ runway }: RunwayCardProps): ReactElement => (
  <Card title={runwayName(runway)}>
    <Fact name="Length" value={formatFeet(runway.lengthFt)} />
    <Fact name="Width" value={formatFeet(runway.widthFt)} />
    <Fact name="Surface" value={runway.surface ?? "Unknown"} />
    <Fact
      name="Lighting"
      value={runway.lighted ? "Lighted" : "None on record"}
    />
    <Fact name="Heading" value={runwayHeadings(runway)} />
  </Card>
);

export default RunwayCard;
