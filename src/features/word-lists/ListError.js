import {ErrorView} from '../../components/index.js';

const OFFLINE = {
  isNetwork: true,
  message: 'Connect, or download the dictionary to browse word lists offline.',
};

export const ListError = ({error, onRetry}) => (
  <ErrorView
    title="Couldn't load the words"
    error={error.isNetwork ? OFFLINE : error}
    onRetry={onRetry}
  />
);
