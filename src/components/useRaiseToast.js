import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {useToastClearance} from '../store/toast.js';

/** Keeps toasts above a bottom-pinned view while its screen is focused. Returns its `onLayout`. */
export const useRaiseToast = () => {
  const isFocused = useIsFocused();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [viewHeight, setViewHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    useToastClearance.setState({height: tabBarHeight + viewHeight});
    return () => useToastClearance.setState({height: 0});
  }, [isFocused, tabBarHeight, viewHeight]);

  return ({nativeEvent}) => setViewHeight(nativeEvent.layout.height);
};
