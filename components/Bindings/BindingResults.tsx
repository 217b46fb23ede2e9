import { memo, type ReactElement, useEffect, useMemo } from "react";
import type { KeyBinding, Simulator } from "../../utils/bindings/binding";
import { bindingsFor } from "../../utils/bindings/catalogue";
import { createBindingSearch } from "../../utils/bindings/search";
import GroupedList from "../common/GroupedList";
import StatusView from "../common/StatusView";
import { useSettings } from "../context/SettingsProvider";
import BindingRow from "./BindingRow";
import MarkedText from "./MarkedText";

interface BindingResultsProps {
  bindings: readonly KeyBinding[];
  sim: Simulator;
  text: string;
  onOpen: (binding: KeyBinding) => void;
  onAdd: () => void;
}

// After the list has painted, and before a thumb can reach the keyboard.
const INDEX_DELAY_MS = 150;

/** One simulator's bindings, filtered by the search. */
const BindingResults = ({
  bindings,
  sim,
  text,
  onOpen,
  onAdd,
}: BindingResultsProps): ReactElement => {
  const { xplaneVersion } = useSettings();
  const search = useMemo(
    () => createBindingSearch(bindingsFor(bindings, sim, xplaneVersion)),
    [bindings, sim, xplaneVersion],
  );
  const { groups, highlighter } = useMemo(
    () => search.find(text),
    [search, text],
  );

  useEffect(() => {
    const timer = setTimeout(search.prepare, INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [search]);

  return (
    <GroupedList
      groups={groups}
      resetOn={`${sim} ${text}`}
      renderTitle={(title) => (
        <MarkedText text={title} highlighter={highlighter} />
      )}
      renderRow={(binding, edges) => (
        <BindingRow
          binding={binding}
          highlighter={highlighter}
          onOpen={onOpen}
          {...edges}
        />
      )}
      ListEmptyComponent={
        <StatusView
          icon="keyboard-off-outline"
          title="No bindings match"
          detail="The simulator may have no default key for this."
          action={{ label: "Add a binding", onPress: onAdd }}
        />
      }
    />
  );
};

export default memo(BindingResults);
