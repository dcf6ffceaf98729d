import {useNavigation} from '@react-navigation/native';
import {hskTitle, ListRow} from '../../components/index.js';
import {RowsCard} from '../../components/RowsCard.js';
import {useHasHskLevels} from '../../services/dictionary.js';
import {useSettings} from '../../store/settings.js';
import {usePartners} from '../partners/index.js';
import {SyncStatus} from '../phrasebook/index.js';
import {useAccess} from '../subscription/index.js';

const LinkRow = ({route, title = route, ...props}) => {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      onPress={() => navigation.navigate(route)}
      {...props}
    />
  );
};

export const MeLinks = ({starCount}) => {
  const hskLevel = useSettings(state => state.studyHskLevel);
  const hasHskLevels = useHasHskLevels();
  const access = useAccess();
  const {partners} = usePartners();
  return (
    <RowsCard>
      <LinkRow
        icon="star-outline"
        route="Phrasebook"
        value={starCount?.toLocaleString('en-US')}
      />
      {hasHskLevels && (
        <LinkRow
          icon="library-outline"
          route="WordLists"
          title="Word lists"
          value={hskLevel && hskTitle(hskLevel)}
        />
      )}
      <LinkRow
        icon="people-outline"
        route="Partners"
        value={partners?.length}
      />
      <LinkRow icon="person-circle-outline" route="Profile" />
      <LinkRow
        icon="ribbon-outline"
        route="Subscription"
        value={access.label}
      />
      <SyncStatus />
    </RowsCard>
  );
};
