import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/index.js';
import {LegalLinks} from '../../../components/LegalLinks.js';
import {size} from '../../../theme/index.js';

export const StoreLinks = ({purchases: {hasStore, busy, canAct, restore}}) => (
  <View style={styles.links}>
    <LegalLinks>
      {hasStore && (
        <Button
          kind="link"
          title="Restore purchase"
          busy={busy === 'restore'}
          disabled={!canAct}
          style={styles.restore}
          onPress={restore}
        />
      )}
    </LegalLinks>
  </View>
);

const styles = StyleSheet.create({
  // The row extends into the gutters to fit on one line at a width of 320.
  links: {marginHorizontal: -size.gutter},
  restore: {paddingHorizontal: size.gap},
});
