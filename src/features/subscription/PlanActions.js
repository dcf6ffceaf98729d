import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Button, Notice} from '../../components/index.js';
import {size} from '../../theme/index.js';
import {StoreLinks} from './purchase/StoreLinks.js';
import {usePurchases} from './purchase/usePurchases.js';
import {describePrice} from './wording.js';

export const PlanActions = ({access}) => {
  const navigation = useNavigation();
  const purchases = usePurchases();
  const {hasStore, plans, notice, busy, canAct} = purchases;
  const isSubscribed = access.status === 'active';
  const changes = (plans.data ?? []).filter(
    ({id}) => isSubscribed && (id !== access.plan || !access.renewsAt),
  );

  return (
    <View style={styles.actions}>
      {notice && <Notice {...notice} fill={notice.fill ?? 'card'} />}
      {hasStore && !isSubscribed && (
        <Button
          title="See plans"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {changes.map(plan => (
        <Button
          key={plan.id}
          title={`${plan.id === access.plan ? 'Renew at' : 'Switch to'} ${describePrice(plan)}`}
          busy={busy === 'purchase'}
          disabled={!canAct}
          onPress={() => purchases.purchase(plan.id)}
        />
      ))}
      <StoreLinks purchases={purchases} />
    </View>
  );
};

const styles = StyleSheet.create({actions: {marginTop: 'auto', gap: size.gap}});
