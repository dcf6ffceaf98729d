import {StyleSheet, View} from 'react-native';
import {isInSteps} from '../../../../core/scheduler/index.js';
import {Button, IconButton, Row, Tag} from '../../../components/index.js';
import {size} from '../../../theme/index.js';
import {StarButton} from '../../phrasebook/index.js';
import {MODE_NAMES} from '../../progress/index.js';

const tagOf = ({card, mode}) => {
  if (card.state === 'new') {
    return {title: 'New word', fill: 'sun'};
  }
  return {title: isInSteps(card) ? 'Once more' : MODE_NAMES[mode].title};
};

/** The layout shared by both card faces: a header row above centred `children`. */
export const CardFace = ({question, hasStar, onMenu, onKnown, children}) => (
  <>
    <Row gap={0} style={styles.top}>
      <Tag {...tagOf(question)} />
      <View style={styles.space} />
      {hasStar && <StarButton word={question.card.word} small />}
      <IconButton
        icon="ellipsis-horizontal"
        label="Card options"
        fill={null}
        onPress={onMenu}
      />
    </Row>
    <View style={styles.body}>
      <View style={styles.content}>{children}</View>
      <View style={styles.bottom}>
        {question.card.state === 'new' && (
          <Button kind="link" title="I already know this" onPress={onKnown} />
        )}
      </View>
    </View>
  </>
);

const styles = StyleSheet.create({
  top: {paddingTop: 12, paddingLeft: size.gutter, paddingRight: 12},
  space: {flex: 1},
  body: {flexGrow: 1, paddingHorizontal: 16, paddingBottom: 12},
  content: {
    flexGrow: 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  bottom: {flexGrow: 1, justifyContent: 'flex-end'},
});
