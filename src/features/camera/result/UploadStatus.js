import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {
  Button,
  ErrorView,
  LoadingView,
  StateView,
} from '../../../components/index.js';
import {formatResetTime} from '../../../services/formatResetTime.js';
import {useOnline} from '../../../services/network.js';

const SLOW_UPLOAD_MS = 8000;

const UploadProgress = () => {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_UPLOAD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <LoadingView
      message={
        isSlow
          ? 'This is taking a while. If you go back, your photo is kept for later.'
          : 'Reading your photo…'
      }
    />
  );
};

/** Shows every state of the translation `query` that has no lines to list. */
export const UploadStatus = ({query}) => {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const {error, isSuccess, isFetching, refetch} = query;
  const retakeButton = (
    <Button
      title="Take another photo"
      icon="camera"
      onPress={() => navigation.goBack()}
    />
  );

  if (isSuccess) {
    return (
      <StateView
        icon="scan-outline"
        title="No Chinese text found — try closer"
        message="Fill the frame and hold still.">
        {retakeButton}
      </StateView>
    );
  }
  if (!isOnline) {
    return (
      <StateView
        icon="cloud-offline-outline"
        fill="sun"
        title="You're offline"
        message="Wait here, or find this photo in the Camera tab when you're connected.">
        {retakeButton}
      </StateView>
    );
  }
  if (isFetching || !error) {
    return <UploadProgress />;
  }
  if (error.code === 'daily_limit') {
    const resetTime = formatResetTime(error.data.resetsAt);
    return (
      <StateView
        icon="hourglass-outline"
        fill="sun"
        title="No scans left today"
        message={`${error.message} You can scan again ${resetTime}, and this photo is kept.`}
      />
    );
  }
  return (
    <ErrorView title="Couldn't translate it" error={error} onRetry={refetch} />
  );
};
