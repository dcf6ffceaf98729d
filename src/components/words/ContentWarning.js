import {View} from 'react-native';
import {makeStyles, radius} from '../../theme/index.js';
import {Button} from '../Button.js';
import {Icon} from '../Icon.js';
import {Row} from '../Row.js';
import {Tile} from '../Surfaces.js';
import {Text} from '../Text.js';

const BLURRED_LINE_WIDTHS = ['85%', '60%'];

/**
 * Stands in place of sensitive text. The blurred lines are only shapes, so
 * nothing leaks to a screen reader.
 */
export const ContentWarning = ({what = 'This entry', onShow, style}) => {
  const styles = useStyles();
  return (
    <Tile testID="content-warning" style={[styles.warning, style]}>
      <Row>
        <Icon name="eye-off-outline" />
        <View style={styles.texts}>
          <Text bold>Content warning</Text>
          <Text variant="small" color="muted">
            {what} may be vulgar or offensive.
          </Text>
        </View>
        <Button kind="link" title="Show" onPress={onShow} />
      </Row>
      {BLURRED_LINE_WIDTHS.map(width => (
        <View key={width} style={[styles.blurredLine, {width}]} />
      ))}
    </Tile>
  );
};

const useStyles = makeStyles(colors => ({
  warning: {alignSelf: 'stretch', gap: 16, paddingBottom: 22},
  texts: {flex: 1},
  blurredLine: {
    height: 4,
    marginLeft: 6,
    opacity: 0.4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    boxShadow: `0 0 8px 4px ${colors.outline}`,
  },
}));
