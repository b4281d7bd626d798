import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Provider as StoreProvider} from 'react-redux';
import {ApiClientContext} from '../api/client';
import {RuntimeContext} from '../hooks/useRuntime';
import {useServices} from '../services/ServicesContext';
import {startRuntime} from './startRuntime';

/** Starts the runtime and provides its objects. It renders fallback until they are ready. */
const RuntimeProvider = ({fallback, children}) => {
    const services = useServices();
    const [runtime, setRuntime] = useState(null);
    const [startError, setStartError] = useState(null);

    useEffect(() => {
        const cleanups = [];
        const startup = startRuntime(services, cleanup => cleanups.unshift(cleanup)).then(
            setRuntime,
            setStartError
        );
        return () => {
            startup.then(() => cleanups.forEach(cleanup => cleanup()));
        };
    }, [services]);

    if (startError) {
        throw startError;
    }
    if (!runtime) {
        return fallback;
    }
    return (
        <RuntimeContext value={runtime}>
            <ApiClientContext value={runtime.client}>
                <StoreProvider store={runtime.store}>
                    <QueryClientProvider client={runtime.queryClient}>
                        <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
                    </QueryClientProvider>
                </StoreProvider>
            </ApiClientContext>
        </RuntimeContext>
    );
};

export default RuntimeProvider;
