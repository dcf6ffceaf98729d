import Constants from 'expo-constants';
import {StyleSheet, View} from 'react-native';
import {
  BackHeader,
  BeanMark,
  LoadingView,
  Notice,
  Screen,
  ScrollBody,
  Text,
} from '../../../components/index.js';
import {LegalLinks} from '../../../components/LegalLinks.js';
import {useDictionaryQuery} from '../../../services/dictionary.js';
import {CreditList} from './CreditList.js';
import {FONT_CREDITS} from './fontCredits.js';

export const AboutScreen = () => {
  const {data: info, error, isPending} = useDictionaryQuery('info');
  return (
    <Screen>
      <BackHeader title="About" twin="关于" />
      <ScrollBody style={styles.body}>
        <View style={styles.brand}>
          <BeanMark size={72} />
          <Text bold variant="title">
            Cidou 词豆
          </Text>
          <Text variant="small" color="muted">
            Version {Constants.expoConfig?.version}
          </Text>
          <LegalLinks />
        </View>
        {isPending && <LoadingView />}
        {error && (
          <Notice
            fill="card"
            icon="cloud-offline-outline"
            message="Connect, or download the dictionary, to see its sources."
          />
        )}
        {info && (
          <CreditList
            title="Words and voices"
            twin="来源"
            credits={info.credits}
            notices={info.notices}
          />
        )}
        <CreditList title="Fonts" twin="字体" credits={FONT_CREDITS} />
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: {paddingTop: 0},
  brand: {alignItems: 'center', gap: 2},
});
