import {useEffect, useState} from 'react';
import {publicHttp} from '../../../src/services/http/index.js';
import {Chips, Section} from './Section.js';

const ROUTE = '/dev/download';

const SPEED_OPTIONS = [
  ['Full speed', null],
  ['2 MB/s', 2_000_000],
  ['100 kB/s', 100_000],
];
const FAULT_OPTIONS = [
  ['Drop the connection', 'reset'],
  ['Corrupt a chunk', 'corrupt'],
];

export const DownloadSection = ({run}) => {
  const [speed, setSpeed] = useState();
  const configureProxy = changes =>
    run(async () => {
      const {data} = await publicHttp.post(ROUTE, changes);
      setSpeed(data.bytesPerSecond);
    });

  useEffect(() => {
    publicHttp
      .get(ROUTE)
      .then(({data}) => setSpeed(data.bytesPerSecond))
      .catch(() => {});
  }, []);

  return (
    <Section
      title="Pack download"
      detail="A fault applies to the open request, or else to the next one.">
      <Chips
        options={SPEED_OPTIONS}
        chosen={speed}
        onPress={bytesPerSecond => configureProxy({bytesPerSecond})}
      />
      <Chips
        options={FAULT_OPTIONS}
        onPress={kind => configureProxy({strike: kind})}
      />
    </Section>
  );
};
