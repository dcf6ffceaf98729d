import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Avatar, Touchable} from '../../components/index.js';
import {useRefreshedUser} from '../../services/useRefreshedUser.js';
import {size} from '../../theme/index.js';

export const ProfileButton = () => {
  const navigation = useNavigation();
  const user = useRefreshedUser();
  return (
    <Touchable
      label="Your profile"
      onPress={() => navigation.navigate('Profile')}>
      <View aria-hidden>
        <Avatar person={user} diameter={size.target} />
      </View>
    </Touchable>
  );
};
