import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {countOf} from '../../../../core/countOf.js';
import {
  BackHeader,
  Divider,
  IconButton,
  Notice,
  Screen,
  ScrollBody,
  Sheet,
  useBottomInset,
} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {LineRow} from './LineRow.js';
import {PhotoFrame} from './PhotoFrame.js';

const LOW_QUOTA_THRESHOLD = 10;

const RowSeparator = () => (
  <View style={styles.gutters}>
    <Divider />
  </View>
);

/** Shows `scan.lines` under the optional `photo`, or `children` while there are no lines. */
export const ScanView = ({scan, photo, children}) => {
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const paddingBottom = size.gutter + useBottomInset();
  const listRef = useRef(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const lines = scan?.lines ?? [];
  const hasLines = lines.length > 0;
  const isSelectable = Boolean(photo) && lines.length > 1;

  const handleSelectOutline = index => {
    setSelectedIndex(index);
    listRef.current.scrollToIndex({
      index,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
  };

  return (
    <Screen>
      <BackHeader
        title={
          hasLines ? `${countOf(lines.length, 'line')} found` : 'Your photo'
        }>
        <IconButton
          icon="camera-outline"
          label="New photo"
          onPress={() => navigation.popTo('Home')}
        />
      </BackHeader>
      {photo && (
        <PhotoFrame
          photo={photo}
          outlines={lines.map(line => line.outline)}
          selectedIndex={selectedIndex}
          onSelect={handleSelectOutline}
        />
      )}
      <Sheet>
        {hasLines ? (
          <FlashList
            ref={listRef}
            data={lines}
            extraData={selectedIndex}
            renderItem={({item, index}) => (
              <LineRow
                line={item}
                isSelected={isSelectable && index === selectedIndex}
                onSelect={() => setSelectedIndex(index)}
              />
            )}
            ItemSeparatorComponent={RowSeparator}
            ListFooterComponent={
              scan.remaining <= LOW_QUOTA_THRESHOLD ? (
                <Notice
                  message={`${countOf(scan.remaining, 'scan')} left today.`}
                  style={styles.gutters}
                />
              ) : null
            }
            contentContainerStyle={{paddingTop: 14, paddingBottom}}
          />
        ) : (
          <ScrollBody tabIndex={0} style={styles.status}>
            {children}
          </ScrollBody>
        )}
      </Sheet>
    </Screen>
  );
};

const styles = StyleSheet.create({
  gutters: {marginHorizontal: size.gutter},
  status: {padding: 0},
});
