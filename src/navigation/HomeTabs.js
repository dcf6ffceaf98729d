import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {features} from '../features/index.js';
import {TabBar} from './TabBar.js';

const Tabs = createBottomTabNavigator();
const tabs = features.flatMap(feature => feature.tab ?? []);
const renderTabBar = props => <TabBar {...props} />;

export const HomeTabs = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    {tabs.map(({name, icon, component}) => (
      <Tabs.Screen
        key={name}
        name={name}
        component={component}
        options={{icon}}
      />
    ))}
  </Tabs.Navigator>
);
