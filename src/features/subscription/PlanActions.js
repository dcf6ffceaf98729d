import {useNavigation} from '@react-navigation/native';
import {Linking, Platform, StyleSheet, View} from 'react-native';
import {Button, Notice} from '../../components/index.js';
import {showToast} from '../../store/toast.js';
import {size} from '../../theme/index.js';
import {StoreLinks} from './purchase/StoreLinks.js';
import {usePurchases} from './purchase/usePurchases.js';
import {describePrice} from './wording.js';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

const openStoreSubscriptions = () =>
  Linking.openURL(STORE_SUBSCRIPTIONS_URL).catch(() =>
    showToast("Couldn't open the store on this device."),
  );

const SubscriberActions = ({access, purchases}) => {
  const plans = purchases.plans.data ?? [];
  const currentPlan = plans.find(plan => plan.id === access.plan);
  const otherPlan = plans.find(plan => plan.id !== access.plan);
  const getPurchaseProps = plan => ({
    busy: purchases.busy === 'purchase',
    disabled: !purchases.canAct,
    onPress: () => purchases.purchase(plan.id),
  });

  return (
    <>
      {access.renewsAt && STORE_SUBSCRIPTIONS_URL && (
        <Button
          title="Manage in the store"
          icon="open-outline"
          onPress={openStoreSubscriptions}
        />
      )}
      {!access.renewsAt && currentPlan && (
        <Button
          title={`Renew at ${describePrice(currentPlan)}`}
          {...getPurchaseProps(currentPlan)}
        />
      )}
      {otherPlan && (
        <Button
          kind="link"
          title={`Switch to ${describePrice(otherPlan)}`}
          {...getPurchaseProps(otherPlan)}
        />
      )}
    </>
  );
};

export const PlanActions = ({access}) => {
  const navigation = useNavigation();
  const purchases = usePurchases();
  const {hasStore, notice} = purchases;
  const isSubscribed = access.status === 'active';

  return (
    <View style={styles.actions}>
      {notice && <Notice {...notice} fill={notice.fill ?? 'card'} />}
      {hasStore && isSubscribed && (
        <SubscriberActions access={access} purchases={purchases} />
      )}
      {hasStore && !isSubscribed && (
        <Button
          title="See plans"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <StoreLinks purchases={purchases} />
    </View>
  );
};

const styles = StyleSheet.create({actions: {marginTop: 'auto', gap: size.gap}});
