import {createContext, useContext} from 'react';

const ServicesContext = createContext(null);

/**
 * @param {{services: object, children: import('react').ReactNode}} props `services` is the result of `createServices`.
 */
export function ServicesProvider({services, children}) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** @returns {Awaited<ReturnType<import('app/composition/createServices').createServices>>} The adapters, stores and clients by name. */
export function useServices() {
    return useContext(ServicesContext);
}
