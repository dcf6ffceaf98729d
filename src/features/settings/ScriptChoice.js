import {StyleSheet} from 'react-native';
import {ChoiceTile} from '../../components/ChoiceTile.js';
import {Row, Text} from '../../components/index.js';
import {changeSettings, useScript} from '../../store/settings.js';

const SCRIPTS = [
  {script: 'simplified', title: 'Simplified', sample: '汉语'},
  {script: 'traditional', title: 'Traditional', sample: '漢語'},
];

export const ScriptChoice = () => {
  const currentScript = useScript();
  return (
    <Row wrap role="radiogroup" aria-label="Script" style={styles.choices}>
      {SCRIPTS.map(({script, title, sample}) => (
        <ChoiceTile
          key={script}
          checked={script === currentScript}
          style={styles.choice}
          onPress={() => changeSettings({script})}>
          <Text aria-hidden chinese variant="title">
            {sample}
          </Text>
          <Text variant="small">{title}</Text>
        </ChoiceTile>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  choices: {paddingVertical: 14},
  choice: {flexGrow: 1, alignItems: 'center', paddingVertical: 8},
});
