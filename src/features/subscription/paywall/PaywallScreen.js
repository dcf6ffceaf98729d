import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAccess} from '../state/store.js';
import {Paywall} from './Paywall.js';

export const PaywallScreen = ({navigation, route}) => {
  const isSubscribed = useAccess().status === 'active';
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSubscribed && isFocused) navigation.goBack();
  }, [isSubscribed, isFocused, navigation]);

  return <Paywall feature={route.params?.feature} />;
};
