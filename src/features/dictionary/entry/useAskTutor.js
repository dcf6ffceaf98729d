import {useNavigation} from '@react-navigation/native';

export const useAskTutor = word => {
  const navigation = useNavigation();
  return options => navigation.push('Chat', {word, ...options});
};
