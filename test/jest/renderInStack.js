import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {configure, renderAsync} from '@testing-library/react-native';
import {queryClient as appQueryClient} from '../../src/services/queryClient.js';

// The default of 1 s for findBy queries is too short on a loaded CI machine.
configure({asyncUtilTimeout: 20_000});

const Stack = createNativeStackNavigator();

// With the default gcTime, cache timers would keep Jest running for five minutes.
const createQueryClient = () => {
  const {queries, mutations} = appQueryClient.getDefaultOptions();
  return new QueryClient({
    defaultOptions: {
      queries: {...queries, gcTime: Infinity},
      mutations: {...mutations, gcTime: Infinity},
    },
  });
};

/** Renders `element` as the only screen of a native stack. */
export const renderInStack = element =>
  renderAsync(
    <QueryClientProvider client={createQueryClient()}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
