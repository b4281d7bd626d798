import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** @returns {import('./types').Services} */
export const useServices = () => useContext(ServicesContext);
