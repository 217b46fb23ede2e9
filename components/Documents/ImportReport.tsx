import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { useDocumentStyles } from "../../styles/documents/documentStyles";
import { useAppTheme } from "../../styles/theme";
import Card from "../common/Card";
import Glyph from "../common/Glyph";
import IconAction from "../common/IconAction";
import Label from "../common/Label";
import { useImporter, useImportStatus } from "../context/ImportProvider";

/** The import under way, and what became of each file. */
const ImportReport = (): ReactElement | null => {
  const layout = useLayoutStyles();
  const styles = useDocumentStyles();
  const { palette } = useAppTheme();
  const { progress, results } = useImportStatus();
  const { dismiss } = useImporter();
  if (!progress && results.length === 0) return null;

  return (
    <View style={layout.toolbar}>
      <Card>
        {results.length > 0 && (
          <View style={styles.result}>
            <ScrollView
              tabIndex={0}
              style={styles.report}
              contentContainerStyle={layout.stack}
            >
              {results.map(({ name, refusal }, place) => (
                <View key={place} accessible role="alert" style={styles.result}>
                  <Glyph
                    name={
                      refusal ? "alert-circle-outline" : "check-circle-outline"
                    }
                    color={refusal ? palette.danger : palette.blue}
                  />
                  <View style={layout.fill}>
                    <Label kind="strong">
                      {refusal?.heading ?? "Imported"}
                    </Label>
                    {refusal && <Label>{refusal.cause}</Label>}
                    <Label kind="caption">{name}</Label>
                  </View>
                </View>
              ))}
            </ScrollView>
            <IconAction icon="close" label="Dismiss" onPress={dismiss} />
          </View>
        )}
        {progress && (
          <>
            <Label numberOfLines={1}>Importing {progress.name}</Label>
            <View style={styles.progress}>
              <ProgressBar
                aria-label="Import progress"
                progress={progress.share}
              />
            </View>
          </>
        )}
      </Card>
    </View>
  );
};

export default ImportReport;
