import {StyleSheet} from 'react-native';
import {annualSavingOf, monthlyPriceOf} from '../../../../core/access/index.js';
import {ChoiceTile} from '../../../components/ChoiceTile.js';
import {Row, Tag, Text} from '../../../components/index.js';
import {formatPrice, PLAN_WORDS} from '../wording.js';

const Plan = ({plan, saving, ...props}) => {
  const isAnnual = plan.id === 'annual';
  return (
    <ChoiceTile style={styles.plan} {...props}>
      <Row wrap gap={4} style={styles.title}>
        <Text bold>{PLAN_WORDS[plan.id].title}</Text>
        {isAnnual && saving > 0 && <Tag title={`Save ${saving}%`} fill="sun" />}
      </Row>
      <Text variant="heading" bold>
        {formatPrice(plan.price, plan.currency)}
      </Text>
      <Text variant="small" color="muted">
        {isAnnual
          ? `${formatPrice(monthlyPriceOf(plan), plan.currency)} a month`
          : 'each month'}
      </Text>
    </ChoiceTile>
  );
};

export const PlanChoice = ({plans, chosenId, onChange}) => (
  <Row wrap gap={8} role="radiogroup" aria-label="Plan" style={styles.plans}>
    {[...plans]
      .sort((a, b) => b.price - a.price)
      .map(plan => (
        <Plan
          key={plan.id}
          plan={plan}
          saving={annualSavingOf(plans)}
          checked={plan.id === chosenId}
          onPress={() => onChange(plan.id)}
        />
      ))}
  </Row>
);

const styles = StyleSheet.create({
  plans: {alignItems: 'stretch'},
  plan: {flexGrow: 1, paddingHorizontal: 10},
  title: {minHeight: 24, justifyContent: 'space-between'},
});
