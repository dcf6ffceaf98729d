import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {BuildError} from '../BuildError.js';
import {sha256} from '../sha256.js';

const REPLY_TIMEOUT_MS = 5000;
const STALL_TIMEOUT_MS = 30_000;

const isCached = async (target, pin) =>
  existsSync(target) && sha256(await readFile(target)) === pin.sha256;

const fetchPinned = async (pin, {onBytes, replyTimeoutMs, stallTimeoutMs}) => {
  const controller = new AbortController();
  const giveUpAfter = ms =>
    setTimeout(
      () => controller.abort(new Error('the server is not answering')),
      ms,
    );
  let timer = giveUpAfter(replyTimeoutMs);
  try {
    const response = await fetch(pin.url, {signal: controller.signal});
    if (!response.ok) {
      throw new Error(`the server answered ${response.status}`);
    }
    clearTimeout(timer);
    timer = giveUpAfter(stallTimeoutMs);
    const chunks = [];
    let received = 0;
    for await (const chunk of response.body) {
      timer.refresh();
      received += chunk.length;
      if (received > pin.bytes) {
        throw new Error('it is larger than the pinned file');
      }
      chunks.push(chunk);
      onBytes(chunk.length);
    }
    const bytes = Buffer.concat(chunks);
    if (sha256(bytes) !== pin.sha256) {
      throw new Error('its checksum is not the pinned one');
    }
    return bytes;
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
};

/** Downloads each pinned file that the cache lacks or holds damaged. */
export const downloadFiles = async (
  pins,
  {
    directory,
    onProgress = () => {},
    replyTimeoutMs = REPLY_TIMEOUT_MS,
    stallTimeoutMs = STALL_TIMEOUT_MS,
  },
) => {
  const missing = [];
  for (const pin of pins) {
    if (!(await isCached(path.join(directory, pin.file), pin))) {
      missing.push(pin);
    }
  }
  const totalBytes = missing.reduce((sum, pin) => sum + pin.bytes, 0);
  let receivedBytes = 0;
  const onBytes = count => {
    receivedBytes += count;
    onProgress({receivedBytes, totalBytes});
  };

  for (const pin of missing) {
    const target = path.join(directory, pin.file);
    try {
      const bytes = await fetchPinned(pin, {
        onBytes,
        replyTimeoutMs,
        stallTimeoutMs,
      });
      await mkdir(path.dirname(target), {recursive: true});
      await writeFile(`${target}.part`, bytes);
      await rename(`${target}.part`, target);
    } catch (error) {
      const state = existsSync(target) ? 'damaged' : 'missing';
      const reason = error.cause?.message || error.cause?.code || error.message;
      throw new BuildError(
        `The source ${target} is ${state}, and downloading it from ${new URL(pin.url).host} failed: ${reason}.`,
        {cause: error},
      );
    }
  }
};
