import { createContext, type Provider, useContext } from 'react';

/** Creates a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<T>(name: string): [Provider<T | undefined>, () => T] {
  const Context = createContext<T | undefined>(undefined);

  function useRequiredContext(): T {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`Context "${name}" has no provider`);
    }
    return value;
  }

  return [Context.Provider, useRequiredContext];
}
