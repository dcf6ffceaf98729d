import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {features} from '../features/index.js';
import {useSession} from '../store/session.js';
import {useColors} from '../theme/index.js';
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
  return (
    <NavigationContainer
      key={`${userId} ${firstRoute}`}
      theme={{...DefaultTheme, colors}}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName={firstRoute}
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
