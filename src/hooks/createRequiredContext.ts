import { createContext, use } from 'react';

/** Returns a context and a hook that reads it. The hook throws outside the context's provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} was read outside its provider`);
    return value;
  }

  return [Context, useValue] as const;
}
