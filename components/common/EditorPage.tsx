import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { SPACE } from "../../styles/theme";
import ActionButton from "./ActionButton";
import Notice from "./Notice";

interface EditorPageProps {
  onSave: () => void;
  busy: boolean;
  /** Save was pressed with errors, which may be scrolled out of sight. */
  invalid: boolean;
  /** Why the last save did not go through. */
  failure: string | null;
  /** Shown above Save, where the keyboard cannot hide it. */
  warning?: string | null;
  /** Buttons that share the footer with Save. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A form whose Save button rides above the keyboard, with the focused field kept above both. */
const EditorPage = ({
  onSave,
  busy,
  invalid,
  failure,
  warning,
  actions,
  children,
}: EditorPageProps): ReactElement => {
  const layout = useLayoutStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const problem = invalid
    ? "Check the fields marked in red."
    : (failure ?? warning);
  return (
    <View style={[layout.page, { paddingBottom: bottom }]}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 2 * SPACE.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          style={layout.footer}
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height)
          }
        >
          {problem && <Notice text={problem} />}
          <View style={layout.buttons}>
            {actions}
            <ActionButton
              label="Save"
              disabled={busy}
              style={layout.grow}
              onPress={onSave}
            />
          </View>
        </View>
      </KeyboardStickyView>
    </View>
  );
};

export default EditorPage;
