import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {TRIAL_DAYS} from '../../../core/access/index.js';
import {DAILY_GOAL} from '../../../core/validation/onboarding.js';
import {Button, Notice, Text} from '../../components/index.js';
import {useHardwareBack} from '../../components/useHardwareBack.js';
import {postOnboarding} from '../../services/api/onboarding.js';
import {endSession, updateUser} from '../../services/session.js';
import {changeSettings} from '../../store/settings.js';
import {checkSubscription, useAccess} from '../subscription/index.js';
import {GoalChoice} from './GoalChoice.js';
import {LevelChoice} from './LevelChoice.js';
import {Step} from './Step.js';

const finishOnboarding = async answers => {
  const user = await postOnboarding(answers);
  changeSettings({dailyNewGoal: user.dailyNewGoal});
  await checkSubscription();
  await updateUser(user);
};

export const OnboardingScreen = () => {
  const [step, setStep] = useState('level');
  const [level, setLevel] = useState('beginner');
  const [dailyNewGoal, setDailyNewGoal] = useState(DAILY_GOAL.usual);
  const {hadTrialBefore} = useAccess();
  const finishing = useMutation({mutationFn: finishOnboarding});
  const handleBack = () => setStep('level');
  useHardwareBack(step === 'goal' && handleBack);

  if (step === 'level') {
    return (
      <Step
        step="level"
        title="Where are you now?"
        message="We'll pick your first words to match, then adapt as you learn."
        choice={<LevelChoice level={level} onChange={setLevel} />}>
        <Button title="Continue" onPress={() => setStep('goal')} />
        <Button
          kind="link"
          title="Use another account"
          onPress={() => endSession()}
        />
      </Step>
    );
  }
  return (
    <Step
      key="goal"
      step="goal"
      title="Set your pace"
      message="How many new words a day? You can change it in Settings."
      choice={
        <>
          <GoalChoice goal={dailyNewGoal} onChange={setDailyNewGoal} />
          <Text variant="small" color="muted" center style={styles.trialNote}>
            {hadTrialBefore
              ? 'You had the free trial with an earlier account. You can subscribe, or restore a purchase.'
              : 'No card is needed, and nothing is charged when the trial ends.'}
          </Text>
        </>
      }>
      {finishing.error && <Notice error message={finishing.error.message} />}
      <Button
        title={hadTrialBefore ? 'Finish' : `Start ${TRIAL_DAYS}-day free trial`}
        busy={finishing.isPending}
        onPress={() => finishing.mutate({level, dailyNewGoal})}
      />
      <Button kind="link" title="Back" onPress={handleBack} />
    </Step>
  );
};

const styles = StyleSheet.create({trialNote: {marginTop: 'auto'}});
