import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {AppNavigation} from './routes';
import RuntimeProvider from './runtime/RuntimeProvider';
import {CrashBoundary, LaunchScreen} from './screens';
import {SheetLockProvider} from './screens/components';
import {ServicesContext} from './services/ServicesContext';

/**
 * The outer CrashBoundary catches a failed start. The inner one catches a screen's error and
 * leaves the runtime, and so the queue, running.
 *
 * @param {{services: import('./services/types').Services}} props
 */
const App = ({services}) => (
    <ServicesContext value={services}>
        <GestureHandlerRootView>
            <services.SafeAreaProvider>
                <CrashBoundary>
                    <RuntimeProvider fallback={<LaunchScreen />}>
                        <CrashBoundary>
                            <SheetLockProvider>
                                <AppNavigation />
                            </SheetLockProvider>
                        </CrashBoundary>
                    </RuntimeProvider>
                </CrashBoundary>
            </services.SafeAreaProvider>
        </GestureHandlerRootView>
    </ServicesContext>
);

export default App;
