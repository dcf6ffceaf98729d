import dayjs from 'dayjs';
import {View} from 'react-native';
import {Divider, Notice, Text} from '../../components/index.js';

const Detail = ({title, value}) => (
  <View accessible>
    <Text variant="small" color="muted">
      {title}
    </Text>
    <Text selectable>{value}</Text>
  </View>
);

export const AccountDetails = ({user}) => (
  <>
    <Divider />
    <Detail title="Signed in with" value={user.phone ?? user.email} />
    <Detail
      title="Learning with Cidou since"
      value={dayjs(user.createdAt).format('D MMMM YYYY')}
    />
    <Notice
      icon="lock-closed-outline"
      message="Only your partners see your name and photo. They never see your number or e-mail."
    />
  </>
);
