import type { ReactElement } from "react";
import { View } from "react-native";
import { v4 as newId } from "uuid";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import type { ChecklistPhase } from "../../utils/checklists/checklist";
import { type EditPhases, edits } from "../../utils/checklists/draft";
import ActionButton from "../common/ActionButton";
import Card from "../common/Card";
import Field from "../common/Field";
import type { RowEdges } from "../common/ListRow";
import ItemEditor from "./ItemEditor";
import OrderTools from "./OrderTools";

interface PhaseEditorProps extends RowEdges {
  phase: ChecklistPhase;
  openItem: string | null;
  /** Takes a path within the phase, such as "items.0.challenge". */
  errorAt: (path: string) => string | undefined;
  onOpenItem: (id: string) => void;
  edit: EditPhases;
}

const PhaseEditor = ({
  phase: { id, title, items },
  openItem,
  errorAt,
  onOpenItem,
  edit,
  first,
  last,
}: PhaseEditorProps): ReactElement => {
  const layout = useLayoutStyles();

  const addItem = (): void => {
    const itemId = newId();
    edit((phases) => edits.addItem(phases, id, itemId));
    onOpenItem(itemId);
  };

  return (
    <Card>
      <Field
        label="Phase name"
        value={title}
        error={errorAt("title")}
        onChangeText={(text) =>
          edit((phases) => edits.renamePhase(phases, id, text))
        }
      />
      <View>
        {items.map((item, place) => (
          <ItemEditor
            key={item.id}
            item={item}
            open={item.id === openItem}
            challengeError={errorAt(`items.${place}.challenge`)}
            responseError={errorAt(`items.${place}.response`)}
            first={place === 0}
            last={place === items.length - 1}
            onOpen={onOpenItem}
            edit={edit}
          />
        ))}
      </View>
      <View style={layout.wrap}>
        <ActionButton
          tone="secondary"
          icon="plus"
          label="Add item"
          style={layout.grow}
          onPress={addItem}
        />
        <OrderTools
          subject="phase"
          first={first}
          last={last}
          onMove={(step) => edit((phases) => edits.movePhase(phases, id, step))}
          onRemove={() => edit((phases) => edits.removePhase(phases, id))}
        />
      </View>
    </Card>
  );
};

export default PhaseEditor;
