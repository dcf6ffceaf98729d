import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {Icon, Text, Touchable} from '../../../src/components/index.js';
import {palettes, SchemeContext, size} from '../../../src/theme/index.js';
import {Sections} from './Sections.js';
import {useDevStatus} from './useDevStatus.js';

const PANEL_WIDTH = 380;

const Panel = ({isWide}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const status = useDevStatus();
  const [latest] = status.codes;
  return (
    <SafeAreaView
      role="complementary"
      edges={isWide ? ['top', 'bottom'] : ['bottom']}
      style={[styles.panel, isWide ? styles.beside : styles.below]}>
      {!isWide && (
        <Touchable
          aria-expanded={isExpanded}
          style={styles.bar}
          onPress={() => setIsExpanded(!isExpanded)}>
          <Text variant="small" bold>
            Dev panel
          </Text>
          <Text
            variant="small"
            color="muted"
            numberOfLines={1}
            style={styles.grown}>
            {latest ? `Last code ${latest.code}` : 'Test logins, codes, time'}
          </Text>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={18} />
        </Touchable>
      )}
      {(isWide || isExpanded) && (
        <ScrollView contentContainerStyle={styles.sections}>
          {isWide && (
            <Text role="heading" variant="heading" bold>
              Dev panel
            </Text>
          )}
          <Sections status={status} onSignedIn={() => setIsExpanded(false)} />
        </ScrollView>
      )}
    </SafeAreaView>
  );
};

/** The panel takes space of its own, so it never covers the app. */
export const DevFrame = ({isPanelVisible, children}) => {
  const isWide = useWindowDimensions().width >= 2 * PANEL_WIDTH;
  return (
    <SafeAreaProvider style={isWide && styles.wide}>
      <View style={styles.grown}>{children}</View>
      <SchemeContext value="dark">
        {isPanelVisible && <Panel isWide={isWide} />}
      </SchemeContext>
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({
  wide: {flexDirection: 'row'},
  grown: {flex: 1},
  panel: {backgroundColor: palettes.dark.card, borderColor: palettes.dark.sun},
  beside: {width: PANEL_WIDTH, borderLeftWidth: 2},
  below: {maxHeight: '50%', borderTopWidth: 2},
  bar: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
    paddingHorizontal: size.gutter,
  },
  sections: {gap: 14, paddingHorizontal: size.gutter, paddingVertical: 14},
});
