import {
  SINGLETON_RECORD_ID,
  type DateRange,
  type RecordDataByType,
  type RecordType,
} from '@meal-logging/domain';
import { useEffect } from 'react';
import useSWR, { useSWRConfig, type SWRConfiguration } from 'swr';
import type { ChangeTopic } from '../../database/database';
import type { Repositories } from '../../database/repositories';
import { useAccount, useSessionStore } from './session-context';

interface LocalQueryKey {
  name: string;
  /** The query runs again after each write to one of these. */
  topics: readonly ChangeTopic[];
  parameters?: unknown;
}

/** Longer than the return to Home and the ring's animation, which hidden screens would otherwise slow down. */
const MEAL_HISTORY_DELAY_MS = 500;

const LOCAL_QUERY_OPTIONS: SWRConfiguration = {
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  dedupingInterval: 0,
};

/** Reads the active account's SQLite data. Undefined while loading; a failure reaches the error boundary. */
export function useLocalQuery<Result>(
  key: LocalQueryKey,
  runQuery: (repositories: Repositories) => Promise<Result>,
  { keepPreviousData = false } = {},
): Result | undefined {
  const { repositories } = useAccount();
  const { data, error } = useSWR<Result, unknown>(key, () => runQuery(repositories), {
    ...LOCAL_QUERY_OPTIONS,
    keepPreviousData,
  });
  if (error) throw error;
  return data;
}

/** Returns the records of the previous `range` until the new ones have loaded, so that stepping never flickers. */
export function useRecords<Type extends RecordType>(
  type: Type,
  range?: DateRange,
): RecordDataByType[Type][] | undefined {
  const topic = type === 'meal' && range?.startDate !== range?.endDate ? 'mealHistory' : type;
  return useLocalQuery(
    { name: 'records', topics: [topic], parameters: range },
    ({ records }) => records.list(type, range),
    { keepPreviousData: true },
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

function isLocalQueryKey(key: unknown): key is LocalQueryKey {
  return typeof key === 'object' && key !== null && 'topics' in key;
}

export function LocalQueryInvalidator(): null {
  const { database } = useSessionStore();
  const { mutate } = useSWRConfig();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = database.subscribe((changedTopics) => {
      void mutate((key) => isLocalQueryKey(key) && key.topics.some((topic) => changedTopics.includes(topic)));
      if (!changedTopics.includes('meal')) return;
      timer ??= setTimeout(() => {
        timer = undefined;
        database.notifySubscribers(['mealHistory']);
      }, MEAL_HISTORY_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [database, mutate]);
  return null;
}
