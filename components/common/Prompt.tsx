import type { ReactElement, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useControlStyles } from "../../styles/common/controlStyles";
import ActionButton from "./ActionButton";
import Label from "./Label";

interface PromptProps {
  title: string;
  onCancel: () => void;
  cancelLabel?: string;
  /** The button beside Cancel. */
  action?: ReactNode;
  children: ReactNode;
}

/** A dialog. It sits in a system modal, which holds focus and stays above the keyboard. */
const Prompt = ({
  title,
  onCancel,
  cancelLabel = "Cancel",
  action,
  children,
}: PromptProps): ReactElement => {
  const styles = useControlStyles();
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onCancel}
      supportedOrientations={["portrait", "landscape"]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onCancel}
        />
        <View style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.dialogBody}
          >
            <Label role="heading" kind="title">
              {title}
            </Label>
            {children}
            <View style={styles.dialogButtons}>
              <ActionButton
                tone="secondary"
                label={cancelLabel}
                onPress={onCancel}
              />
              {action}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default Prompt;
