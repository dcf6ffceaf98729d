import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, LoadingView, Notice, Text} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {StoreLinks} from '../purchase/StoreLinks.js';
import {usePurchases} from '../purchase/usePurchases.js';
import {describePrice, PLAN_WORDS} from '../wording.js';
import {PlanChoice} from './PlanChoice.js';

export const Offer = () => {
  const purchases = usePurchases();
  const {plans, notice, busy, canAct} = purchases;
  const [chosenId, setChosenId] = useState('annual');
  const plan = plans.data?.find(({id}) => id === chosenId) ?? plans.data?.[0];

  return (
    <>
      {plans.isLoading && <LoadingView message="Getting prices…" />}
      {plan && (
        <PlanChoice
          plans={plans.data}
          chosenId={plan.id}
          onChange={setChosenId}
        />
      )}
      <View style={styles.actions}>
        {notice && <Notice {...notice} style={styles.notice} />}
        {plans.isLoadingError && canAct && (
          <Button
            title="Try again"
            icon="refresh"
            onPress={() => plans.refetch()}
          />
        )}
        {plan && (
          <>
            <Button
              title={`Subscribe for ${describePrice(plan)}`}
              busy={busy === 'purchase'}
              disabled={!canAct}
              onPress={() => purchases.purchase(plan.id)}
            />
            <Text variant="caption" color="muted" center style={styles.terms}>
              Charged today. Renews every {PLAN_WORDS[plan.id].period} at this
              price until you cancel in your store account.
            </Text>
          </>
        )}
        <StoreLinks purchases={purchases} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: {marginTop: 'auto'},
  notice: {marginBottom: size.gap},
  terms: {marginTop: size.gap},
});
