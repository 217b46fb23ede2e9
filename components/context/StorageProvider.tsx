import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
  useQuery,
} from "@tanstack/react-query";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from "react";
import { openUserDatabase } from "../../utils/database/connections";
import type { UserDatabase } from "../../utils/database/userDatabase";
import { loadSettings } from "../../utils/device/settingsStorage";
import Loaded from "../common/Loaded";
import SettingsProvider from "./SettingsProvider";
import { useRequired } from "./useRequired";

const DatabaseContext = createContext<UserDatabase | null>(null);

// By default an answer waits for a timer, which costs a frame on every tick, save and pan.
notifyManager.setScheduler(queueMicrotask);

// The data is on the device: it needs no network, and changes only when the app changes it.
const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        retry: false,
        structuralSharing: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });

const OpenStorage = ({ children }: PropsWithChildren): ReactElement => {
  const storage = useQuery({
    queryKey: ["storage"],
    queryFn: async () => {
      const settings = await loadSettings();
      return { settings, database: await openUserDatabase() };
    },
  });
  return (
    <Loaded query={storage} subject="your saved data">
      {({ database, settings }) => (
        <DatabaseContext value={database}>
          <SettingsProvider stored={settings}>{children}</SettingsProvider>
        </DatabaseContext>
      )}
    </Loaded>
  );
};

/** Opens the user's database and settings, or says why it could not. */
const StorageProvider = ({ children }: PropsWithChildren): ReactElement => {
  const [client] = useState(createQueryClient);
  useEffect(() => () => client.clear(), [client]);
  return (
    <QueryClientProvider client={client}>
      <OpenStorage>{children}</OpenStorage>
    </QueryClientProvider>
  );
};

const useDatabase = (): UserDatabase => useRequired(DatabaseContext);

export default StorageProvider;
export { useDatabase };
