import type { ReactElement } from "react";
import { Text } from "react-native";
import { useBindingStyles } from "../../styles/bindings/bindingStyles";
import type { Highlighter } from "../../utils/bindings/highlight";

interface MarkedTextProps {
  text: string;
  highlighter: Highlighter;
}

/** The inside of a Text, with what the search matched highlighted. */
const MarkedText = ({ text, highlighter }: MarkedTextProps): ReactElement => {
  const styles = useBindingStyles();
  return (
    <>
      {highlighter.runs(text).map((run, place) =>
        run.matched ? (
          <Text key={place} testID="match" style={styles.match}>
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </>
  );
};

export default MarkedText;
