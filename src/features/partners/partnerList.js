import {useQuery} from '@tanstack/react-query';
import {parseInput} from '../../../core/validation/parseInput.js';
import {inviteCodeSchema} from '../../../core/validation/partners.js';
import {
  deletePartner,
  getPartners,
  postPartner,
} from '../../services/api/partners.js';
import {prunePhotoCache} from '../../services/photos.js';
import {queryClient} from '../../services/queryClient.js';
import {mergeIntoUser, refreshUser} from '../../services/user.js';
import {createAccountStore} from '../../store/accountStore.js';
import {useSession} from '../../store/session.js';

const QUERY_KEY = ['partners'];

// Persisted, so the last list shows offline. `partners` is null before the first fetch.
const usePartnerStore = createAccountStore(
  {partners: null},
  {name: 'partners'},
);

const fetchPartners = async ({signal}) => {
  const partners = await getPartners(signal);
  usePartnerStore.setState({partners});
  const {user} = useSession.getState();
  await prunePhotoCache(
    user.id,
    [user, ...partners].map(person => person.photoUrl),
  );
  return partners;
};

/** Applies `transformList` locally, then refetches, which also aborts a stale request. */
const updatePartners = async transformList => {
  await queryClient.cancelQueries({queryKey: QUERY_KEY});
  usePartnerStore.setState(({partners}) => ({
    partners: transformList(partners ?? []),
  }));
  queryClient.invalidateQueries({queryKey: QUERY_KEY});
};

export const usePartners = () => {
  const {error, refetch} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: fetchPartners,
  });
  return {partners: usePartnerStore(state => state.partners), error, refetch};
};

export const addPartner = async text => {
  const partner = await postPartner(parseInput(inviteCodeSchema, text));
  await updatePartners(partners => [
    partner,
    ...partners.filter(({id}) => id !== partner.id),
  ]);
  return partner;
};

export const removePartner = async id => {
  try {
    const {inviteCode} = await deletePartner(id);
    await mergeIntoUser({inviteCode});
  } catch (error) {
    if (error.code !== 'unknown_partner') {
      throw error;
    }
    // An earlier request may have succeeded and renewed the invite code.
    await refreshUser();
  }
  await updatePartners(partners =>
    partners.filter(partner => partner.id !== id),
  );
};
