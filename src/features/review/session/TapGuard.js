import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Ignores taps for a moment, so that half of a double tap can't press what just appeared. */
export const TapGuard = ({style, children}) => {
  const [isFresh, setIsFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFresh(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[style, isFresh && styles.fresh]}>{children}</View>;
};

const styles = StyleSheet.create({fresh: {pointerEvents: 'none'}});
