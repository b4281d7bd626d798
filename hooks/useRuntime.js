import {createContext, useContext} from 'react';

export const RuntimeContext = createContext(null);

/** @returns {Awaited<ReturnType<import('../runtime/startRuntime').startRuntime>>} */
export const useRuntime = () => useContext(RuntimeContext);
