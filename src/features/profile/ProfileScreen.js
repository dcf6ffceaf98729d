import {BackHeader, Screen} from '../../components/index.js';
import {SheetPage} from '../../components/SheetPage.js';
import {useRefreshedUser} from '../../services/useRefreshedUser.js';
import {AccountDetails} from './AccountDetails.js';
import {NameForm} from './NameForm.js';
import {PhotoEditor} from './PhotoEditor.js';

export const ProfileScreen = () => {
  const user = useRefreshedUser();
  return (
    <Screen>
      <BackHeader title="Profile" twin="资料" />
      <SheetPage intro={<PhotoEditor user={user} />}>
        <NameForm savedName={user.displayName} />
        <AccountDetails user={user} />
      </SheetPage>
    </Screen>
  );
};
