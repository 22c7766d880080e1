import { StatusBar } from 'expo-status-bar';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './components/CrashBoundary';
import { GestureRoot } from './components/motion';
import { paperTheme } from './constants/theme';
import ClientProvider from './context/ClientProvider';
import CrashReporter from './context/CrashReporter';
import Navigation from './screens/navigation/Navigation';

export default function App() {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <ClientProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            <CrashReporter />
            <CrashBoundary>
              <Navigation />
            </CrashBoundary>
          </PaperProvider>
        </ClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
