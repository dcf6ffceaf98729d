import {Row, Text, Tile, Touchable} from '../../../components/index.js';
import {inkOn} from '../../../components/inkOn.js';
import {makeStyles} from '../../../theme/index.js';

/** A tile for each group of a preview, with its number of rows. */
export const GroupTabs = ({groups, preview, selected, onSelect}) => {
  const styles = useStyles();
  return (
    <Row wrap gap={8} role="tablist">
      {groups.map(group => {
        const count = preview[group.name].length.toLocaleString('en-US');
        return (
          <Touchable
            key={group.name}
            role="tab"
            label={`${count} ${group.title}`}
            aria-selected={group === selected}
            style={styles.tab}
            onPress={() => onSelect(group)}>
            <Tile
              fill={group.fill}
              style={[styles.tile, group === selected && styles.selected]}>
              <Text variant="heading" bold center color={inkOn(group.fill)}>
                {count}
              </Text>
              <Text variant="caption" center color={inkOn(group.fill)}>
                {group.title}
              </Text>
            </Tile>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = makeStyles(colors => ({
  tab: {flexGrow: 1, minWidth: 72},
  tile: {
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selected: {borderColor: colors.text},
}));
