import {View} from 'react-native';
import {makeStyles, size} from '../theme/index.js';
import {Row} from './Row.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** Underlined tabs of `{value, title}`. With no `onChange` they show steps. */
export const TextTabs = ({options, value, onChange, style}) => {
  const styles = useStyles();
  return (
    <Row
      wrap
      gap={24}
      role={onChange && 'tablist'}
      style={[styles.tabs, style]}>
      {options.map(option => {
        const selected = option.value === value;
        const tabStyle = [styles.tab, selected && styles.selected];
        const title = (
          <Text bold={selected} color={selected ? 'text' : 'muted'}>
            {option.title}
          </Text>
        );
        return onChange ? (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            style={tabStyle}
            onPress={() => onChange(option.value)}>
            {title}
          </Touchable>
        ) : (
          <View key={option.value} style={tabStyle}>
            {title}
          </View>
        );
      })}
    </Row>
  );
};

const useStyles = makeStyles(colors => ({
  tabs: {rowGap: 0},
  tab: {
    minHeight: size.target,
    minWidth: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: {borderColor: colors.sky},
}));
