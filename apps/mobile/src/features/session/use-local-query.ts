import { SINGLETON_RECORD_ID, type RecordDataByType, type RecordType } from '@meal-logging/domain';
import { useEffect } from 'react';
import useSWR, { useSWRConfig, type SWRConfiguration } from 'swr';
import type { ChangeTopic } from '../../database/database';
import type { DateRange } from '../../database/record-repository';
import type { Repositories } from '../../database/repositories';
import { useAccount, useSessionStore } from './session-context';

interface LocalQueryKey {
  name: string;
  /** The query runs again after each write to one of these. */
  topics: readonly ChangeTopic[];
  parameters?: unknown;
}

const LOCAL_QUERY_OPTIONS: SWRConfiguration = {
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  dedupingInterval: 0,
};

/** Reads the active account's SQLite data. Undefined while loading; a failure reaches the error boundary. */
export function useLocalQuery<Result>(
  key: LocalQueryKey,
  runQuery: (repositories: Repositories) => Promise<Result>,
): Result | undefined {
  const { repositories } = useAccount();
  const { data, error } = useSWR<Result, unknown>(key, () => runQuery(repositories), LOCAL_QUERY_OPTIONS);
  if (error) throw error;
  return data;
}

export function useRecords<Type extends RecordType>(
  type: Type,
  range?: DateRange,
): RecordDataByType[Type][] | undefined {
  return useLocalQuery({ name: 'records', topics: [type], parameters: range }, ({ records }) =>
    records.list(type, range),
  );
}

/** Null when the record does not exist. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string = SINGLETON_RECORD_ID,
): RecordDataByType[Type] | null | undefined {
  return useLocalQuery({ name: 'record', topics: [type], parameters: id }, ({ records }) =>
    records.find(type, id),
  );
}

export function useLocalValue<Value>(key: string): Value | null | undefined {
  return useLocalQuery({ name: 'localValue', topics: [`localValue:${key}`] }, ({ localValues }) =>
    localValues.find<Value>(key),
  );
}

export function LocalQueryInvalidator(): null {
  const { database } = useSessionStore();
  const { mutate } = useSWRConfig();
  useEffect(
    () =>
      database.subscribe((changedTopics) => {
        void mutate(
          (key) =>
            (key as Partial<LocalQueryKey> | undefined)?.topics?.some((topic) =>
              changedTopics.includes(topic),
            ) ?? false,
        );
      }),
    [database, mutate],
  );
  return null;
}
