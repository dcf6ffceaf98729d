import {StyleSheet} from 'react-native';
import {
  Card,
  Divider,
  Heading,
  IconTile,
  Row,
  Text,
} from '../../components/index.js';
import {describeStatus} from './describeStatus.js';

export const StatusCard = ({access}) => {
  const {title, icon, fill, facts, note} = describeStatus(access);
  return (
    <Card testID="subscription-status">
      <Row gap={12}>
        <IconTile icon={icon} fill={fill} size={52} />
        <Heading variant="heading" title={title} style={styles.title} />
      </Row>
      {Object.entries(facts).map(([name, value]) => (
        <Row key={name} accessible wrap style={styles.fact}>
          <Text color="muted">{name}</Text>
          <Text bold>{value}</Text>
        </Row>
      ))}
      <Divider />
      <Text variant="small" color="muted">
        {note}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  title: {flex: 1},
  fact: {justifyContent: 'space-between', rowGap: 0},
});
