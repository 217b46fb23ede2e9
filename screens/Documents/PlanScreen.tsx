import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import Card from "../../components/common/Card";
import Fact from "../../components/common/Fact";
import GroupedList from "../../components/common/GroupedList";
import Loaded from "../../components/common/Loaded";
import StatusView from "../../components/common/StatusView";
import { useFeedback } from "../../components/context/FeedbackProvider";
import { useDatabase } from "../../components/context/StorageProvider";
import WaypointRow from "../../components/Documents/WaypointRow";
import { useShowPlan } from "../../components/hooks/useShownPlan";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { readPlan } from "../../utils/database/planQueries";
import type { StoredDocument } from "../../utils/documents/document";
import { formatNm } from "../../utils/geo/format";
import { countOf } from "../../utils/text/quantity";
import { links, useFollow } from "../links";

const PlanScreen = ({
  route: {
    params: { id },
  },
}: StaticScreenProps<Pick<StoredDocument, "id" | "title">>): ReactElement => {
  const layout = useLayoutStyles();
  const database = useDatabase();
  const follow = useFollow();
  const showPlan = useShowPlan();
  const { complain } = useFeedback();
  const found = useQuery({
    queryKey: ["plan", id],
    queryFn: () => readPlan(database, id),
    gcTime: 0,
  });
  const waypoints = found.data?.waypoints;
  const groups = useMemo(
    () =>
      waypoints
        ? [
            {
              title: countOf(waypoints.length, "waypoint"),
              rows: [...waypoints.entries()],
            },
          ]
        : [],
    [waypoints],
  );

  const showOnMap = (): Promise<void> =>
    showPlan(id).then(
      () => follow(links.map({})),
      complain("Couldn't show the plan"),
    );

  return (
    <Loaded query={found} subject="the plan">
      {(plan) =>
        plan ? (
          <GroupedList
            groups={groups}
            renderRow={([order, waypoint], edges) => (
              <WaypointRow waypoint={waypoint} number={order + 1} {...edges} />
            )}
            ListHeaderComponent={
              <View style={layout.toolbar}>
                <Card>
                  <Fact name="Departure" value={plan.departure ?? "Unknown"} />
                  <Fact
                    name="Destination"
                    value={plan.destination ?? "Unknown"}
                  />
                  <Fact name="Total distance" value={formatNm(plan.totalNm)} />
                  <ActionButton label="Show on map" onPress={showOnMap} />
                </Card>
              </View>
            }
          />
        ) : (
          <StatusView icon="file-alert-outline" title="This plan was deleted" />
        )
      }
    </Loaded>
  );
};

export default PlanScreen;
