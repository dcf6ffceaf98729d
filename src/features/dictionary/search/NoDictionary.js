import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button, ScrollBody, StateView} from '../../../components/index.js';

export const NoDictionary = () => {
  const navigation = useNavigation();
  return (
    <ScrollBody style={styles.body}>
      <StateView
        icon="cloud-offline-outline"
        fill="sun"
        title="No offline dictionary yet"
        message="You're offline, so there is nothing to search. Download the dictionary once and it works anywhere.">
        <Button
          title="Download the dictionary"
          icon="download-outline"
          onPress={() => navigation.navigate('Download')}
        />
      </StateView>
    </ScrollBody>
  );
};

const styles = StyleSheet.create({body: {padding: 0}});
