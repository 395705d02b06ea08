import { createContext, useContext } from 'react';

/**
 * What an entry point hands to App: the phone's modules or their stand-ins, and the API's address.
 *
 * @typedef {typeof import('../device').deviceModules & { apiUrl: string }} Dependencies
 */

export const DependenciesContext = createContext(null);

/** @returns {ReturnType<typeof import('../createRuntime').createRuntime>} */
export function useDependencies() {
  return useContext(DependenciesContext);
}
