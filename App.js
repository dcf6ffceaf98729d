import {QueryClientProvider} from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {AppFrame} from './src/components/AppFrame.js';
import {ErrorView, StateView} from './src/components/index.js';
import {handIn} from './src/config/outside.js';
import {features} from './src/features/index.js';
import {RootNavigator} from './src/navigation/RootNavigator.js';
import {launch} from './src/services/launch.js';
import {queryClient} from './src/services/queryClient.js';
import {SchemeContext} from './src/theme/index.js';

const Crashed = ({resetErrorBoundary}) => (
  <ErrorView
    title="Something went wrong"
    error={{message: 'Your words and reviews are safe on this device.'}}
    onRetry={resetErrorBoundary}
  />
);

const Launched = ({launching}) => {
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    launching.then(setOutcome).finally(SplashScreen.hide);
  }, [launching]);

  if (outcome?.error) {
    return (
      <StateView
        icon="alert-circle-outline"
        fill="coral"
        title="Cidou couldn't start"
        message={outcome.error.message}
      />
    );
  }
  return outcome && <RootNavigator />;
};

/** Returns the root component. `parts` is `{platform, apiUrl, billing?, clock?, onLaunched?}`. */
export const createApp = parts => {
  if (!parts.apiUrl) {
    throw new Error('Build the app with EXPO_PUBLIC_API_URL set to the API.');
  }
  handIn(parts);
  SplashScreen.preventAutoHideAsync();
  const launching = launch(features).then(
    () => ({}),
    error => ({error}),
  );
  launching.then(parts.onLaunched);

  const App = () => (
    <GestureHandlerRootView>
      <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
        <QueryClientProvider client={queryClient}>
          <AppFrame>
            <ErrorBoundary FallbackComponent={Crashed}>
              <Launched launching={launching} />
            </ErrorBoundary>
          </AppFrame>
        </QueryClientProvider>
      </SchemeContext>
    </GestureHandlerRootView>
  );
  return App;
};
