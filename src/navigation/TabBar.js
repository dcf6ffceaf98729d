import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../components/index.js';
import {beanCorners, makeStyles} from '../theme/index.js';

export const TabBar = ({state, descriptors, navigation, insets}) => {
  const styles = useStyles();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);

  const handlePress = route => {
    navigation.emit({type: 'tabPress', target: route.key});
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      style={[styles.bar, {paddingBottom: insets.bottom}]}
      onLayout={({nativeEvent}) => setTabBarHeight(nativeEvent.layout.height)}>
      {state.routes.map((route, index) => {
        const selected = index === state.index;
        const {icon} = descriptors[route.key].options;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            style={styles.tab}
            onPress={() => handlePress(route)}>
            <View style={[styles.bean, selected && styles.selectedBean]}>
              <Icon
                name={selected ? icon : `${icon}-outline`}
                color={selected ? 'onFill' : 'muted'}
              />
            </View>
            <Text
              variant="caption"
              bold={selected}
              color={selected ? 'text' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.title}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.card,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8},
  bean: {
    ...beanCorners(16),
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  selectedBean: {backgroundColor: colors.sky},
  title: {fontSize: 11},
}));
