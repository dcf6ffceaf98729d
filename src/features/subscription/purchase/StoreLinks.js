import {StyleSheet} from 'react-native';
import {Button} from '../../../components/index.js';
import {LegalLinks} from '../../../components/LegalLinks.js';
import {size} from '../../../theme/index.js';

export const StoreLinks = ({purchases: {hasStore, busy, canAct, restore}}) => (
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
);

const styles = StyleSheet.create({restore: {paddingHorizontal: size.gap}});
