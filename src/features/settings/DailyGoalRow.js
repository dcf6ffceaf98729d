import {useState} from 'react';
import {BottomSheet, Button, ListRow} from '../../components/index.js';
import {changeSettings, useSettings} from '../../store/settings.js';
import {GoalChoice} from '../onboarding/index.js';

export const DailyGoalRow = () => {
  const goal = useSettings(state => state.dailyNewGoal);
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);
  return (
    <>
      <ListRow
        icon="flag-outline"
        title="Daily goal"
        value={`${goal} new words`}
        onPress={() => setIsEditing(true)}
      />
      <BottomSheet
        visible={isEditing}
        title="Daily goal"
        twin="目标"
        onClose={closeEditor}>
        <GoalChoice
          goal={goal}
          onChange={dailyNewGoal => changeSettings({dailyNewGoal})}
        />
        <Button title="Done" onPress={closeEditor} />
      </BottomSheet>
    </>
  );
};
