import {useMutation} from '@tanstack/react-query';
import {ActivityIndicator} from 'react-native';
import {ListRow} from '../../components/index.js';
import {RowsCard} from '../../components/RowsCard.js';
import {useUser} from '../../store/session.js';
import {showToast} from '../../store/toast.js';
import {useColors} from '../../theme/index.js';
import {deleteAccount, signOut} from './accountActions.js';

const ActionRow = ({runAction, ...rowProps}) => {
  const colors = useColors();
  const {mutate, isPending} = useMutation({
    mutationFn: runAction,
    onError: error => showToast(error.message),
  });
  return (
    <ListRow
      label={rowProps.title}
      disabled={isPending}
      onPress={() => mutate()}
      {...rowProps}>
      {isPending ? <ActivityIndicator aria-hidden color={colors.link} /> : null}
    </ListRow>
  );
};

export const AccountCard = () => {
  const {phone, email} = useUser();
  return (
    <RowsCard>
      <ActionRow
        icon="log-out-outline"
        title="Sign out"
        detail={phone ?? email}
        runAction={signOut}
      />
      <ActionRow
        icon="trash-outline"
        title="Delete account"
        color="danger"
        runAction={deleteAccount}
      />
    </RowsCard>
  );
};
