import {useMutation} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../core/countOf.js';
import {Avatar, Icon, IconButton, Row, Text} from '../../components/index.js';
import {confirm} from '../../store/confirm.js';
import {showToast} from '../../store/toast.js';
import {removePartner} from './partnerList.js';

const Statistic = ({icon, color, text}) => (
  <Row gap={4}>
    <Icon name={icon} size={15} color={color} />
    <Text variant="small" color="muted">
      {text}
    </Text>
  </Row>
);

export const PartnerRow = ({partner}) => {
  const removal = useMutation({
    mutationFn: removePartner,
    onError: error => showToast(error.message),
  });
  const handleRemove = async () => {
    const isConfirmed = await confirm({
      title: `Remove ${partner.displayName}?`,
      message:
        "You'll no longer see each other's progress, and you'll get a new invite code.",
      confirmTitle: 'Remove partner',
      danger: true,
    });
    if (isConfirmed) {
      removal.mutate(partner.id);
    }
  };

  return (
    <Row testID="partner" gap={12}>
      <Avatar person={partner} diameter={52} />
      <View style={styles.texts}>
        <Text bold numberOfLines={2}>
          {partner.displayName}
        </Text>
        <Statistic
          icon="flame"
          color="tone2"
          text={`${partner.streak}-day streak`}
        />
        <Statistic
          icon="book"
          color="link"
          text={`${countOf(partner.wordsKnown, 'word')} known`}
        />
      </View>
      <IconButton
        icon="person-remove-outline"
        iconSize={20}
        label={`Remove ${partner.displayName}`}
        fill="inset"
        disabled={removal.isPending}
        onPress={handleRemove}
      />
    </Row>
  );
};

const styles = StyleSheet.create({texts: {flex: 1}});
