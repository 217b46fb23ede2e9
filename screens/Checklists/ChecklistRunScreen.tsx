import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { type ReactElement, useEffect, useMemo } from "react";
import { View } from "react-native";
import TickRow from "../../components/Checklists/TickRow";
import ActionButton from "../../components/common/ActionButton";
import GroupedList from "../../components/common/GroupedList";
import Label from "../../components/common/Label";
import Loaded from "../../components/common/Loaded";
import StatusView from "../../components/common/StatusView";
import { useDatabase } from "../../components/context/StorageProvider";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import type { Checklist } from "../../utils/checklists/checklist";
import { recordVisit } from "../../utils/database/checklistQueries";
import { useChecklist } from "./useChecklists";
import { useTicks } from "./useTicks";

interface RunProps {
  checklist: Checklist;
}

const Run = ({ checklist }: RunProps): ReactElement => {
  const { id, aircraft, builtIn, phases } = checklist;
  const layout = useLayoutStyles();
  const navigation = useNavigation();
  const database = useDatabase();
  const { ticks, tick, reset } = useTicks(id);
  const groups = useMemo(
    () =>
      phases.flatMap(({ title, items }) =>
        items.length > 0 ? [{ title, rows: items }] : [],
      ),
    [phases],
  );

  useEffect(
    () => navigation.setOptions({ title: aircraft }),
    [navigation, aircraft],
  );
  // Only the "Last checklist" shortcut depends on this, so a failure need not interrupt the pilot.
  useEffect(
    () => void recordVisit(database, id).catch(() => undefined),
    [database, id],
  );

  return (
    <View style={layout.page}>
      <View style={layout.toolbar}>
        <View style={layout.wrap}>
          <Label kind="caption" style={layout.grow}>
            {builtIn ? "Built-in" : "Yours"}
          </Label>
          <ActionButton tone="secondary" label="Reset ticks" onPress={reset} />
          <ActionButton
            label="Edit"
            onPress={() =>
              navigation.navigate("ChecklistEditor", { checklist })
            }
          />
        </View>
      </View>
      <Loaded query={ticks} subject="the ticks">
        {(ticked) => (
          <GroupedList
            groups={groups}
            renderRow={(item, edges) => (
              <TickRow
                item={item}
                checked={ticked.has(item.id)}
                onTick={tick}
                {...edges}
              />
            )}
            ListEmptyComponent={
              <StatusView
                icon="clipboard-outline"
                title="No items yet"
                detail="Press Edit to add some."
              />
            }
          />
        )}
      </Loaded>
    </View>
  );
};

const ChecklistRunScreen = ({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement => (
  <Loaded query={useChecklist(params.id)} subject="the checklist">
    {(checklist) =>
      checklist ? (
        <Run key={checklist.id} checklist={checklist} />
      ) : (
        <StatusView
          icon="clipboard-off-outline"
          title="This checklist was deleted"
        />
      )
    }
  </Loaded>
);

export default ChecklistRunScreen;
