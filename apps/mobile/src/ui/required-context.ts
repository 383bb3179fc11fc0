import { createContext, use, type Provider } from 'react';

/** Returns a provider and a hook that throws outside it. */
export function createRequiredContext<Value>(providerName: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`This hook must be called below ${providerName}`);
    return value;
  }
  return [Context.Provider, useValue];
}
