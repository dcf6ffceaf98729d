import {useEffect, useState} from 'react';
import {Button, TextTabs} from '../../src/components/index.js';
import {publicHttp} from '../../src/services/http/index.js';
import {showToast} from '../../src/store/toast.js';

const ROUTE = '/dev/download';

const SPEEDS = [
  {value: null, title: 'Full speed'},
  {value: 2_000_000, title: '2 MB/s'},
  {value: 100_000, title: '100 kB/s'},
];

const showError = error => showToast(error.message);

/** The dev panel's controls of the fault proxy. */
export const DownloadFaults = () => {
  const [speed, setSpeed] = useState(null);

  useEffect(() => {
    publicHttp
      .get(ROUTE)
      .then(({data}) => setSpeed(data.bytesPerSecond), showError);
  }, []);

  const change = changes =>
    publicHttp
      .post(ROUTE, changes)
      .then(({data}) => setSpeed(data.bytesPerSecond), showError);

  return (
    <>
      <TextTabs
        options={SPEEDS}
        value={speed}
        onChange={bytesPerSecond => change({bytesPerSecond})}
      />
      <Button
        kind="secondary"
        title="Drop the connection"
        onPress={() => change({strike: 'reset'})}
      />
      <Button
        kind="secondary"
        title="Corrupt a chunk"
        onPress={() => change({strike: 'corrupt'})}
      />
    </>
  );
};
