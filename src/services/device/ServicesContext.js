import {createContext, useContext} from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({services, children}) {
  return (
    <ServicesContext.Provider value={services}>
      {children}
    </ServicesContext.Provider>
  );
}

/** @returns {import('./createServices').Services} */
export function useServices() {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside a ServicesProvider');
  }
  return services;
}
