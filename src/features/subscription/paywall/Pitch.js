import {StyleSheet} from 'react-native';
import {FREE_ENTRIES} from '../../../../core/access/index.js';
import {BeanMark, Row, Text} from '../../../components/index.js';
import {useAchievements} from '../../../services/study/achievements.js';
import {useAccess} from '../state/store.js';
import {describeAchievements} from '../wording.js';

const TITLES = {
  entry: 'Subscribe to open every entry',
  review: 'Subscribe to keep using Review',
  tutor: 'Subscribe to keep using Tutor',
  camera: 'Subscribe to keep using Camera',
};

const describeAccess = ({hasAccess, plan, hadTrialBefore}) => {
  if (hasAccess)
    return 'Subscribe now, and the rest of your trial is added on.';
  if (plan) return 'Your subscription has ended.';
  return hadTrialBefore
    ? 'You had the trial with an earlier account.'
    : 'Your trial has ended.';
};

export const Pitch = ({feature, isCompact}) => {
  const sentences = [
    describeAccess(useAccess()),
    feature === 'entry' && `Your last ${FREE_ENTRIES} entries stay open.`,
    describeAchievements(useAchievements()),
  ];
  return (
    <>
      <Row gap={14}>
        <BeanMark size={isCompact ? 44 : 56} />
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          bold
          style={styles.title}>
          {TITLES[feature] ?? 'Keep your Mandarin growing'}
        </Text>
      </Row>
      <Text color="muted">{sentences.filter(Boolean).join(' ')}</Text>
    </>
  );
};

const styles = StyleSheet.create({title: {flex: 1}});
