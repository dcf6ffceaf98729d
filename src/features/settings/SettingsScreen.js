import {StyleSheet} from 'react-native';
import {
  BackHeader,
  Heading,
  ListRow,
  Screen,
  ScrollBody,
  SwitchRow,
} from '../../components/index.js';
import {RowsCard} from '../../components/RowsCard.js';
import {changeSettings, useSettings} from '../../store/settings.js';
import {PackSettings} from '../pack-download/index.js';
import {AccountCard} from './AccountCard.js';
import {DailyGoalRow} from './DailyGoalRow.js';
import {ScriptChoice} from './ScriptChoice.js';

const SettingSwitch = ({name, ...rowProps}) => (
  <SwitchRow
    checked={useSettings(state => state[name])}
    onChange={value => changeSettings({[name]: value})}
    {...rowProps}
  />
);

export const SettingsScreen = ({navigation}) => (
  <Screen>
    <BackHeader title="Settings" twin="设置" />
    <ScrollBody style={styles.body}>
      <Heading title="Learning" twin="学习" />
      <RowsCard>
        <ScriptChoice />
        <SettingSwitch
          name="contentWarnings"
          icon="eye-off-outline"
          title="Content warnings"
          detail="Hide vulgar meanings"
        />
        <SettingSwitch
          name="autoplay"
          icon="volume-medium-outline"
          title="Audio autoplay"
          detail="Say words as they open"
        />
        <DailyGoalRow />
      </RowsCard>

      <Heading title="Offline dictionary" twin="离线" style={styles.heading} />
      <RowsCard>
        <PackSettings />
      </RowsCard>

      <Heading title="Account" twin="账号" style={styles.heading} />
      <AccountCard />
      <RowsCard>
        <ListRow
          icon="information-circle-outline"
          title="About Cidou"
          onPress={() => navigation.navigate('About')}
        />
      </RowsCard>
    </ScrollBody>
  </Screen>
);

const styles = StyleSheet.create({
  body: {paddingTop: 0},
  heading: {marginTop: 8},
});
