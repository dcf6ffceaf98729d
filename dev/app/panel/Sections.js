import dayjs from 'dayjs';
import {DAY_MS} from '../../../core/access/index.js';
import {Icon, ListRow} from '../../../src/components/index.js';
import {copyText} from '../../../src/services/clipboard.js';
import {publicHttp} from '../../../src/services/http/index.js';
import {endSession, startSession} from '../../../src/services/session.js';
import {advanceDays, devClock, useDevClock} from '../devClock.js';
import {DownloadSection} from './DownloadSection.js';
import {Chips, Section} from './Section.js';
import {StoreSections} from './StoreSections.js';

const LOGINS = [
  ['New', 'new'],
  ['Trial day 6', 'trial'],
  ['Expired', 'expired'],
  ['Subscriber', 'subscriber'],
];
const JUMPS = [
  ['+1 day', 1],
  ['+7 days', 7],
  ['+31 days', 31],
];

const Time = ({run}) => {
  const days = Math.round(useDevClock(state => state.offsetMs) / DAY_MS);
  const date = dayjs(devClock.now()).format('ddd D MMM YYYY');
  return (
    <Section
      title="Time"
      detail={`${date}${days ? ` (day +${days})` : ''}, in the app and the API`}>
      <Chips options={JUMPS} onPress={jump => run(() => advanceDays(jump))} />
    </Section>
  );
};

export const Sections = ({status: {codes, subscription, run}, onSignedIn}) => {
  const handleLogin = login =>
    run(async () => {
      const {data} = await publicHttp.post('/dev/login', {login}, {timeout: 0});
      await endSession();
      await startSession(data);
      onSignedIn();
    });

  return (
    <>
      <Section title="Test logins">
        <Chips options={LOGINS} onPress={handleLogin} />
      </Section>
      <Section
        title="Codes just sent"
        detail={codes.length === 0 && 'Texts and e-mails arrive here.'}>
        {codes.map(({to, code}) => (
          <ListRow
            key={to + code}
            title={code}
            detail={to}
            onPress={() => copyText(code)}>
            <Icon name="copy-outline" size={18} />
          </ListRow>
        ))}
      </Section>
      <Time run={run} />
      <DownloadSection run={run} />
      <StoreSections subscription={subscription} run={run} />
    </>
  );
};
