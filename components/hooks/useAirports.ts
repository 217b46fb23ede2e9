import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback } from "react";
import assetId from "../../assets/airports/airports.db";
import manifest from "../../assets/airports/manifest.json";
import { openAirportFile } from "../../utils/database/airportFile";
import { databaseFiles } from "../../utils/database/connections";
import type { Sql } from "../../utils/database/sql";
import { useDatabase } from "../context/StorageProvider";

type AirportQueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  "enabled" | "placeholderData"
>;

/** Gives the airport database, which opens on first use and stays open. */
const useOpenAirports = (): (() => Promise<Sql>) => {
  const client = useQueryClient();
  const user = useDatabase();
  return useCallback(
    () =>
      client.fetchQuery({
        queryKey: ["airportFile"],
        queryFn: () =>
          openAirportFile(databaseFiles, user, {
            assetId,
            hash: manifest.hash,
          }),
        gcTime: Infinity,
      }),
    [client, user],
  );
};

/** Reads from the airport database. Only the answer for the current key is ever shown. */
const useAirportQuery = <Data>(
  key: unknown[],
  read: (sql: Sql) => Promise<Data>,
  options?: AirportQueryOptions<Data>,
): UseQueryResult<Data> => {
  const open = useOpenAirports();
  return useQuery({
    queryKey: ["airports", ...key],
    queryFn: async () => read(await open()),
    gcTime: 0,
    ...options,
  });
};

export { useAirportQuery, useOpenAirports };
