import type { ReactElement } from "react";
import { ScrollView, Text } from "react-native";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import ActionButton from "./ActionButton";
import Glyph, { type GlyphName } from "./Glyph";

interface StatusViewProps {
  icon: GlyphName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** Fills an empty screen with what happened and what to do next. */
const StatusView = ({
  icon,
  title,
  detail,
  action,
}: StatusViewProps): ReactElement => {
  const layout = useLayoutStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"

      contentContainerStyle={layout.status}
    >
      <Glyph name={icon} size="large" />
      <Text role="alert" style={layout.statusTitle}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text style={layout.statusDetail}>{detail}</Text>
      )}
      {action && <ActionButton {...action} />}
    </ScrollView>
  );
};

export default StatusView;
