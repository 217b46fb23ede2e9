import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import AddButton from "../../components/common/AddButton";
import GroupedList from "../../components/common/GroupedList";
import Loaded from "../../components/common/Loaded";
import StatusView from "../../components/common/StatusView";
import { useFeedback } from "../../components/context/FeedbackProvider";
import { useImporter } from "../../components/context/ImportProvider";
import DocumentRow from "../../components/Documents/DocumentRow";
import DropTarget from "../../components/Documents/DropTarget";
import ImportReport from "../../components/Documents/ImportReport";
import RenamePrompt from "../../components/Documents/RenamePrompt";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { useDocumentStyles } from "../../styles/documents/documentStyles";
import { pickFiles } from "../../utils/device/picker";
import type { StoredDocument } from "../../utils/documents/document";
import { groupRows } from "../../utils/text/groups";
import { links, useFollow } from "../links";
import { useDocuments, useDocumentWrites } from "./useDocuments";

const GROUP_TITLES = { pdf: "PDFs", plan: "Flight plans" };

const DocumentsScreen = (): ReactElement => {
  const layout = useLayoutStyles();
  const styles = useDocumentStyles();
  const follow = useFollow();
  const { ask, complain } = useFeedback();
  const documents = useDocuments();
  const writes = useDocumentWrites();
  const { importFiles } = useImporter();
  const [hovering, setHovering] = useState(false);
  const [renaming, setRenaming] = useState<StoredDocument | null>(null);

  // Opening the picker while it is open would throw.
  const picker = useMutation({
    mutationFn: pickFiles,
    onSuccess: importFiles,
    onError: complain("Couldn't open the file picker"),
  });
  const pick = (): void => void (picker.isPending || picker.mutate());

  const askToDelete = (document: StoredDocument): void => {
    setRenaming(null);
    ask({
      title: `Delete “${document.title}”?`,
      detail:
        "The app's copy is removed. The file that you imported is not touched.",
      confirmLabel: "Delete document",
      onConfirm: () =>
        writes.remove(document).catch(complain("Couldn't delete it")),
    });
  };

  return (
    <DropTarget
      style={[layout.page, hovering && styles.hovering]}
      onFiles={importFiles}
      onHover={setHovering}
    >
      <ImportReport />
      <Loaded query={documents} subject="your documents">
        {(all) => (
          <GroupedList
            groups={groupRows(all, ({ kind }) => GROUP_TITLES[kind])}
            resetOn={all[0]?.id}
            renderRow={(document, edges) => (
              <DocumentRow
                // A recycled row must not pass its swipe on to another document.
                key={document.id}
                document={document}
                onOpen={() => follow(links.document(document))}
                onRename={() => setRenaming(document)}
                onDelete={() => askToDelete(document)}
                {...edges}
              />
            )}
            ListEmptyComponent={
              <StatusView
                icon="file-import-outline"
                title="No documents yet"
                detail="Import PDF charts, or KML, PLN and FMS flight plans. You can also share or drag them here."
                action={{ label: "Choose files", onPress: pick }}
              />
            }
          />
        )}
      </Loaded>
      <AddButton label="Import files" onPress={pick} />
      {renaming && (
        <RenamePrompt
          title={renaming.title}
          onRename={(title) => writes.rename(renaming.id, title)}
          onDelete={() => askToDelete(renaming)}
          onClose={() => setRenaming(null)}
        />
      )}
    </DropTarget>
  );
};

export default DocumentsScreen;
