import { createContext, useContext } from 'react';

/** A context that has no default, and the hook that reads it. */
export const requiredContext = <Value>(name: string) => {
  const Context = createContext<Value | null>(null);
  const useValue = (): Value => {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} is not provided.`);
    }
    return value;
  };
  return [Context, useValue] as const;
};
