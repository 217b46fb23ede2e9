import type { ReactElement } from "react";
import { explain } from "../../utils/text/explain";
import StatusView from "./StatusView";

interface FailureViewProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

const FailureView = ({
  title,
  error,
  onRetry,
}: FailureViewProps): ReactElement => (
  <StatusView
    icon="alert-circle-outline"
    title={title}
    detail={explain(error)}
    action={{ label: "Try again", onPress: () => onRetry() }}
  />
);

export default FailureView;
