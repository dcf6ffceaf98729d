import {useEffect, useRef} from 'react';

const END_THRESHOLD_POINTS = 40;

/**
 * Returns ScrollView props that keep the end of the content visible until the user
 * scrolls up. Each new reply turns the behaviour on again.
 */
export const useAutoScroll = isReplying => {
  const scrollViewRef = useRef(null);
  const isEnabledRef = useRef(true);
  const lastOffsetRef = useRef(0);

  const scrollToEnd = () => {
    if (isEnabledRef.current) {
      scrollViewRef.current?.scrollToEnd({animated: false});
    }
  };

  useEffect(() => {
    if (!isReplying) return;
    isEnabledRef.current = true;
    scrollToEnd();
  }, [isReplying]);

  const handleScroll = ({nativeEvent}) => {
    const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
    const distanceToEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd < END_THRESHOLD_POINTS) {
      isEnabledRef.current = true;
    } else if (contentOffset.y < lastOffsetRef.current) {
      isEnabledRef.current = false;
    }
    lastOffsetRef.current = contentOffset.y;
  };

  return {
    ref: scrollViewRef,
    onScroll: handleScroll,
    scrollEventThrottle: 16,
    onLayout: scrollToEnd,
    onContentSizeChange: scrollToEnd,
  };
};
