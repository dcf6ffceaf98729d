import {useEffect, useRef} from 'react';

// Keeps the end of the question visible above its reply.
const QUESTION_MARGIN_POINTS = 88;

/**
 * Scrolls down as the last reply grows, until its first line is near the top, so a
 * long reply is read from its start. Scrolling up disables it until the next reply.
 */
export const useAutoScroll = isReplying => {
  const scrollViewRef = useRef(null);
  const isEnabledRef = useRef(true);
  const offsetRef = useRef(0);
  const targetOffsetRef = useRef(0);

  // ScrollView clamps the offset to the end of its content.
  const scrollToReply = () => {
    if (isEnabledRef.current && offsetRef.current < targetOffsetRef.current) {
      scrollViewRef.current?.scrollTo({
        y: targetOffsetRef.current,
        animated: false,
      });
    }
  };

  useEffect(() => {
    if (!isReplying) return;
    isEnabledRef.current = true;
    scrollToReply();
  }, [isReplying]);

  const handleScroll = ({nativeEvent}) => {
    const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
    const maxOffset = contentSize.height - layoutMeasurement.height;
    // The offset also decreases at the end of the content, when the keyboard closes.
    if (contentOffset.y < Math.min(offsetRef.current, maxOffset) - 1) {
      isEnabledRef.current = false;
    }
    offsetRef.current = contentOffset.y;
  };

  const handleLastReplyLayout = ({nativeEvent}) => {
    targetOffsetRef.current = nativeEvent.layout.y - QUESTION_MARGIN_POINTS;
    scrollToReply();
  };

  return {
    handleLastReplyLayout,
    scrollViewProps: {
      ref: scrollViewRef,
      onScroll: handleScroll,
      scrollEventThrottle: 16,
      onLayout: scrollToReply,
      onContentSizeChange: scrollToReply,
    },
  };
};
