import {Share, StyleSheet, View} from 'react-native';
import {
  formatInvitation,
  formatInviteCode,
} from '../../../core/validation/partners.js';
import {IconButton, Row, Text, Tile} from '../../components/index.js';
import {copyText} from '../../services/clipboard.js';
import {useRefreshedUser} from '../../services/useRefreshedUser.js';

const shareInvitation = async inviteCode => {
  const message = formatInvitation(inviteCode);
  try {
    await Share.share({message});
  } catch {
    await copyText(message);
  }
};

export const InviteCard = () => {
  const {inviteCode} = useRefreshedUser();
  return (
    <Tile fill="sun" style={styles.card}>
      <Row wrap style={styles.content}>
        <View>
          <Text variant="small" color="onFill">
            Your invite code
          </Text>
          <Text
            bold
            selectable
            testID="invite-code"
            variant="title"
            color="onFill"
            maxFontSizeMultiplier={1.4}
            style={styles.code}>
            {formatInviteCode(inviteCode)}
          </Text>
        </View>
        <Row gap={8}>
          <IconButton
            icon="copy-outline"
            label="Copy your code"
            onPress={() => copyText(inviteCode)}
          />
          <IconButton
            icon="share-outline"
            label="Share your code"
            onPress={() => shareInvitation(inviteCode)}
          />
        </Row>
      </Row>
    </Tile>
  );
};

const styles = StyleSheet.create({
  card: {padding: 18},
  content: {justifyContent: 'space-between'},
  code: {letterSpacing: 1},
});
