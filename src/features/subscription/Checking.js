import {ErrorView, LoadingView} from '../../components/index.js';
import {ApiError} from '../../services/http/index.js';
import {useOnline} from '../../services/network.js';
import {checkSubscription} from './state/checkSubscription.js';
import {useRequests} from './state/store.js';

/** Shown only until a newly signed-in device first hears from the server. */
export const Checking = () => {
  const checkError = useRequests(state => state.checkError);
  const error = useOnline() ? checkError : new ApiError();
  return error ? (
    <ErrorView
      title="Couldn't check your subscription"
      error={error}
      onRetry={checkSubscription}
    />
  ) : (
    <LoadingView message="Checking your subscription…" />
  );
};
