import {StyleSheet} from 'react-native';
import {
  Button,
  ScrollBody,
  Sheet,
  StateView,
} from '../../../components/index.js';
import {useOpenPhoto} from './useOpenPhoto.js';

/** Replaces the live preview with an explanation. The photo library stays available. */
export const NoPreview = ({children, ...stateProps}) => {
  const {isBusy, pickPhoto} = useOpenPhoto();
  return (
    <Sheet>
      <ScrollBody style={styles.body}>
        <StateView {...stateProps}>
          {children}
          <Button
            kind="secondary"
            title="Choose a photo"
            icon="images-outline"
            busy={isBusy}
            onPress={pickPhoto}
          />
        </StateView>
      </ScrollBody>
    </Sheet>
  );
};

const styles = StyleSheet.create({body: {padding: 0, paddingBottom: 0}});
