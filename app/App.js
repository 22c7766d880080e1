import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { paperTheme } from './constants/theme';
import ClientProvider from './context/ClientProvider';
import Navigation from './screens/navigation/Navigation';

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ClientProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            <Navigation />
          </PaperProvider>
        </ClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
