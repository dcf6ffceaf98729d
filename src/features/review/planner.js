import {now} from '../../config/outside.js';
import {deviceDatabase} from '../../services/database/index.js';
import {getDictionary, useHasPack} from '../../services/dictionary.js';
import {useOnline} from '../../services/network.js';
import {reviewPlanner} from '../../services/study/reviewPlanner.js';
import {createAccountStore} from '../../store/accountStore.js';
import {useSession} from '../../store/session.js';
import {useSettings} from '../../store/settings.js';

const usePace = createAccountStore({pace: null}, {name: 'pace'});

export const rememberPace = pace => {
  if (pace !== usePace.getState().pace) {
    usePace.setState({pace});
  }
};

/** Whether words, examples and audio can be had, from the pack or the server. */
export const useHasDictionary = () => {
  const online = useOnline();
  return useHasPack() || online;
};

/** The planner of the open account, as things stand at this moment. */
export const currentPlanner = hasDictionary => {
  const {id, level} = useSession.getState().user;
  return reviewPlanner({
    connection: deviceDatabase(),
    userId: id,
    dictionary: hasDictionary ? getDictionary() : null,
    learner: {...useSettings.getState(), ...usePace.getState(), level},
    now: now(),
  });
};
