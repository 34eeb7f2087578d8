// Creates a React context and a hook that throws if the provider is missing.

import { createContext, useContext } from 'react';

export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
