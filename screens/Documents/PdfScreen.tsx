import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import Loaded from "../../components/common/Loaded";
import StatusView from "../../components/common/StatusView";
import { useFeedback } from "../../components/context/FeedbackProvider";
import PdfPages from "../../components/Documents/PdfPages";
import { storedFileUri } from "../../utils/device/files";
import type { StoredDocument } from "../../utils/documents/document";
import { useDocumentWrites } from "./useDocuments";

const FAILURES = {
  password: {
    title: "This PDF is password-protected",
    detail: "Save a copy without the password, and import that.",
  },
  damaged: {
    title: "This PDF is damaged",
    detail: "Download it again, and import the new copy.",
  },
};

const PdfScreen = ({
  route: {
    params: { id, fileName, lastPage },
  },
}: StaticScreenProps<
  Pick<StoredDocument, "id" | "title" | "fileName" | "lastPage">
>): ReactElement => {
  const { rememberPage } = useDocumentWrites();
  const { complain } = useFeedback();
  const [failure, setFailure] = useState<keyof typeof FAILURES | null>(null);
  const uri = useQuery({
    queryKey: ["fileUri", fileName],
    queryFn: () => storedFileUri(fileName),
    gcTime: 0,
  });

  if (failure)
    return <StatusView icon="file-alert-outline" {...FAILURES[failure]} />;
  return (
    <Loaded query={uri} subject="the PDF">
      {(found) => (
        <PdfPages
          uri={found}
          openAt={lastPage}
          onPage={(page) =>
            rememberPage(id, page).catch(complain("Couldn't remember the page"))
          }
          onFailure={setFailure}
        />
      )}
    </Loaded>
  );
};

export default PdfScreen;
