import {View} from 'react-native';
import {Hanzi, Row, Tile} from '../../../components/index.js';
import {makeStyles, shadow} from '../../../theme/index.js';

const SPARE_FACES = [
  {simplified: '词', traditional: '詞'},
  {simplified: '学', traditional: '學'},
  {simplified: '习', traditional: '習'},
];

const tilted = degrees => ({
  transform: [{translateY: 8}, {rotate: `${degrees}deg`}],
});

const PLACES = [
  {face: 1, fill: 'page', ink: 'text', style: tilted(-12)},
  {face: 0, fill: 'sky', ink: 'onFill', style: {zIndex: 1}},
  {face: 2, fill: 'page', ink: 'text', style: tilted(12)},
];

/** A fan of three cards, with the first of today's new words on them. */
export const Deck = ({words}) => {
  const styles = useStyles();
  const faces = [
    ...words.filter(word => word.simplified.length <= 2 && !word.sensitive),
    ...SPARE_FACES,
  ];
  return (
    <View aria-hidden>
      <Row gap={0} style={styles.deck}>
        {PLACES.map(({face, fill, ink, style}) => (
          <Tile key={face} fill={fill} style={[styles.card, style]}>
            <Hanzi
              word={faces[face]}
              size={faces[face].simplified.length > 1 ? 28 : 42}
              color={ink}
              allowFontScaling={false}
            />
          </Tile>
        ))}
      </Row>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  deck: {justifyContent: 'center', paddingTop: 4, paddingBottom: 12},
  card: {
    ...shadow,
    width: 86,
    height: 108,
    marginHorizontal: -4,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
  },
}));
