import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import AddButton from "../../components/common/AddButton";
import GroupedList from "../../components/common/GroupedList";
import Label from "../../components/common/Label";
import ListRow from "../../components/common/ListRow";
import Loaded from "../../components/common/Loaded";
import SearchField from "../../components/common/SearchField";
import StatusView from "../../components/common/StatusView";
import Tag from "../../components/common/Tag";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { groupChecklists } from "../../utils/checklists/library";
import { links, useFollow } from "../links";
import { useChecklists } from "./useChecklists";

const ChecklistsScreen = (): ReactElement => {
  const layout = useLayoutStyles();
  const navigation = useNavigation();
  const follow = useFollow();
  const checklists = useChecklists();
  const [search, setSearch] = useState("");
  const create = (): void => navigation.navigate("ChecklistEditor", {});

  return (
    <View style={layout.page}>
      <View style={layout.toolbar}>
        <SearchField
          label="Search checklists"
          value={search}
          onChange={setSearch}
        />
        <Label kind="caption">
          For simulator use only, never for real flight.
        </Label>
      </View>
      <Loaded query={checklists} subject="the checklists">
        {(all) => (
          <GroupedList
            groups={groupChecklists(all, search)}
            resetOn={search}
            renderRow={({ id, aircraft, builtIn }, edges) => (
              <ListRow
                {...edges}
                aria-label={`${aircraft}, ${builtIn ? "Built-in" : "Yours"}`}
                onPress={() => follow(links.checklist(id))}
              >
                <Label style={layout.fill}>{aircraft}</Label>
                <View>
                  {builtIn ? (
                    <Label kind="caption">Built-in</Label>
                  ) : (
                    <Tag>Yours</Tag>
                  )}
                </View>
              </ListRow>
            )}
            ListEmptyComponent={
              <StatusView
                icon="clipboard-search-outline"
                title="No checklists match"
                action={{ label: "Write one", onPress: create }}
              />
            }
          />
        )}
      </Loaded>
      <AddButton label="New checklist" onPress={create} />
    </View>
  );
};

export default ChecklistsScreen;
