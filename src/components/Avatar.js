import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {usePhotoUri} from '../services/photos.js';
import {radius, useColors} from '../theme/index.js';
import {Text} from './Text.js';

const FILLS = ['sun', 'coral', 'mint', 'cyan'];

const getInitial = name =>
  (name.match(/[\p{L}\p{N}]/u)?.[0] ?? [...name][0]).toUpperCase();

/** A round photo, or the initial of `displayName` on a colour while there is none. */
export const Avatar = ({person: {displayName, photoUrl}, diameter = 48}) => {
  const colors = useColors();
  const uri = usePhotoUri(photoUrl);
  const initial = getInitial(displayName);
  const fill = FILLS[initial.codePointAt(0) % FILLS.length];
  return (
    <View
      style={[
        styles.avatar,
        {width: diameter, height: diameter, backgroundColor: colors[fill]},
      ]}>
      {uri ? (
        <Image
          source={{uri}}
          accessibilityLabel={`Photo of ${displayName}`}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          aria-hidden
          bold
          color="onFill"
          allowFontScaling={false}
          style={{fontSize: diameter * 0.42, lineHeight: diameter * 0.6}}>
          {initial}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
});
