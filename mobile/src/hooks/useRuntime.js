import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

export const useServices = () => useContext(RuntimeContext).services;
export const useAdapters = () => useContext(RuntimeContext).adapters;
