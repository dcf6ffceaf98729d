import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Keyboard} from 'react-native';
import {features} from '../features/index.js';
import {useSession} from '../store/session.js';
import {useColors, useScheme} from '../theme/index.js';
import {HomeTabs} from './HomeTabs.js';

const Stack = createNativeStackNavigator();

const {Welcome, Onboarding, ...learnerScreens} = Object.assign(
  {Home: HomeTabs},
  ...features.map(feature => feature.screens),
);
const {Terms, Privacy} = learnerScreens;

const SCREENS_BY_FIRST_ROUTE = {
  Welcome: {Welcome, Terms, Privacy},
  Onboarding: {Onboarding, Terms, Privacy},
  Download: learnerScreens,
  Home: learnerScreens,
};

// A new screen's KeyboardAvoidingView ignores a keyboard that is already open.
const SCREEN_LISTENERS = {blur: () => Keyboard.dismiss()};

const firstRouteOf = ({user, isFirstRun}) => {
  if (!user) {
    return 'Welcome';
  }
  if (!user.onboarded) {
    return 'Onboarding';
  }
  return isFirstRun ? 'Download' : 'Home';
};

export const RootNavigator = () => {
  const firstRoute = useSession(firstRouteOf);
  const userId = useSession(state => state.user?.id);
  const colors = {...DefaultTheme.colors, background: useColors().page};
  const dark = useScheme() === 'dark';
  return (
    <NavigationContainer
      key={`${userId} ${firstRoute}`}
      theme={{...DefaultTheme, colors, dark}}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName={firstRoute}
        screenListeners={SCREEN_LISTENERS}
        screenOptions={{headerShown: false}}>
        {Object.entries(SCREENS_BY_FIRST_ROUTE[firstRoute]).map(
          ([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
