import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import type { Services } from './services/services';
import { ServicesProvider } from './services/services-provider';

export function registerApp(services: Services): void {
  function App(): ReactNode {
    return (
      <ServicesProvider value={services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesProvider>
    );
  }
  // It is off by default on the web, where inactive tabs are then laid out, painted and focusable.
  enableScreens();
  registerRootComponent(App);
}
