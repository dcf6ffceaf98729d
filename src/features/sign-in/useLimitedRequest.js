import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useCountdown} from './useCountdown.js';

const describeWait = seconds => {
  if (seconds <= 90) return `${seconds} s`;
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? `${minutes} minutes`
    : `${Math.ceil(minutes / 60)} hours`;
};

/** A request that the server may refuse for a while. `wait` counts that time down. */
export const useLimitedRequest = request => {
  const [secondsLeft, startCountdown] = useCountdown();
  const isSending = useRef(false);
  const {mutate, reset, error, isPending} = useMutation({
    mutationFn: request,
    onError: ({retryAfter = 0}) => startCountdown(retryAfter),
    onSettled: () => {
      isSending.current = false;
    },
  });
  const wait = secondsLeft > 0 ? describeWait(secondsLeft) : null;

  return {
    wait,
    isPending,
    message: error?.retryAfter && !wait ? undefined : error?.message,
    send: input => {
      if (isSending.current || wait) return;
      isSending.current = true;
      mutate(input);
    },
    clear: () => {
      if (!error) return;
      reset();
      startCountdown(0);
    },
  };
};
