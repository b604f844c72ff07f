import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** The result of createRuntime: services, repositories, sessions and the rest. */
export function useRuntime() {
  return useContext(RuntimeContext);
}
