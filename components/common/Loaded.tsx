import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import BusyView from "./BusyView";
import FailureView from "./FailureView";

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  /** Completes "Couldn't load …". */
  subject: string;
  children: (data: Data) => ReactNode;
}

/** Shows the shared loading or error view until a query has data. */
const Loaded = <Data,>({
  query,
  subject,
  children,
}: LoadedProps<Data>): ReactElement => {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!query.isError) return <BusyView />;
  return (
    <FailureView
      title={`Couldn't load ${subject}`}
      error={query.error}
      onRetry={query.refetch}
    />
  );
};

export default Loaded;
