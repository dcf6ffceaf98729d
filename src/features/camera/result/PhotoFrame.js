import {Image} from 'expo-image';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {makeStyles, radius, size} from '../../../theme/index.js';
import {LineOutlines} from './LineOutlines.js';
import {computeScrollOffset} from './photoLayout.js';

const MAX_WINDOW_FRACTION = 0.32;

/** Shows `photo` at full width. A tall one scrolls, and follows `selectedIndex`. */
export const PhotoFrame = ({photo, outlines, selectedIndex, onSelect}) => {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [photoSize, setPhotoSize] = useState({width: 0, height: 0});
  const frameHeight = windowHeight * MAX_WINDOW_FRACTION;
  const scrollOffset = computeScrollOffset({
    outlines,
    selectedIndex,
    photoSize,
    frameHeight,
  });

  useEffect(() => {
    scrollRef.current.scrollTo({y: scrollOffset, animated: !isMotionReduced});
  }, [scrollOffset, isMotionReduced]);

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        bounces={false}
        style={{maxHeight: frameHeight}}
        onContentSizeChange={(width, height) => setPhotoSize({width, height})}>
        <Image
          source={{uri: photo.uri}}
          accessibilityLabel="Your photo"
          cachePolicy="none"
          style={[styles.photo, {aspectRatio: photo.width / photo.height}]}
        />
        {outlines.length > 0 && (
          <LineOutlines
            outlines={outlines}
            photoSize={photoSize}
            selectedIndex={selectedIndex}
            onSelect={onSelect}
          />
        )}
      </ScrollView>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  frame: {
    overflow: 'hidden',
    marginHorizontal: size.gutter,
    marginBottom: 16,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  photo: {width: '100%'},
}));
