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
      </Row>
      <Row>
        <View style={styles.blurredLines}>
          {BLURRED_LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.blurredLine, {width}]} />
          ))}
        </View>
        <Button kind="link" title="Show" onPress={onShow} />
      </Row>
    </Tile>
  );
};

const useStyles = makeStyles(colors => ({
  warning: {alignSelf: 'stretch', gap: 6, paddingBottom: 8},
  texts: {flex: 1},
  blurredLines: {flex: 1, gap: 16},
  blurredLine: {
    height: 4,
    marginLeft: 6,
    opacity: 0.4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    boxShadow: `0 0 8px 4px ${colors.outline}`,
  },
}));
