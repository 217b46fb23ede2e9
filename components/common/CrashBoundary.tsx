import { Component, type PropsWithChildren, type ReactNode } from "react";
import FailureView from "./FailureView";

interface CrashBoundaryState {
  crash: { error: unknown } | null;
}

/** Catches whatever no screen handled. React offers this only to classes. */
class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  state: CrashBoundaryState = { crash: null };

  static getDerivedStateFromError(error: unknown): CrashBoundaryState {
    return { crash: { error } };
  }

  render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <FailureView
        title="Something went wrong"
        error={crash.error}
        onRetry={() => this.setState({ crash: null })}
      />
    );
  }
}

export default CrashBoundary;
