import { useQuery } from "@tanstack/react-query";
import type { ComponentType, ReactElement } from "react";
import Loaded from "../components/common/Loaded";

let screens = 0;

/** A screen whose code loads on first use. React's own `lazy` would hold its spinner for 300 ms each time. */
const deferred = <Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> => {
  const queryKey = ["screen", screens++];
  const Deferred = (props: Props): ReactElement => (
    <Loaded
      query={useQuery({ queryKey, queryFn: load, gcTime: Infinity })}
      subject="this screen"
    >
      {({ default: Screen }) => <Screen {...props} />}
    </Loaded>
  );
  return Deferred;
};

export { deferred };
