import {fork} from 'node:child_process';
import {once} from 'node:events';

/**
 * Starts the dev API with the test pack and an empty database. Returns its `url`,
 * `stop()`, and `menuJpeg`, an image that its OCR can read.
 */
export const startApi = async () => {
  const child = fork('test/jest/phone/apiProcess.js', {
    serialization: 'advanced',
  });
  const {url, menuJpeg} = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', code =>
      reject(new Error(`apiProcess.js exited with code ${code}`)),
    );
  });
  const stop = async () => {
    child.disconnect();
    await once(child, 'exit');
  };
  return {url, menuJpeg, stop};
};
