import {fork} from 'node:child_process';
import {once} from 'node:events';

const RECOGNITION_TIMEOUT_MS = 90_000;

const startWorker = models => {
  const child = fork(new URL('worker.js', import.meta.url), {
    execArgv: [],
    serialization: 'advanced',
  });
  const exit = new AbortController();
  child.on('error', error => exit.abort(error));
  child.on('exit', (code, signal) =>
    exit.abort(new Error(`OCR worker exited: code=${code}, signal=${signal}`)),
  );
  child.send(models);
  return {child, exitSignal: exit.signal};
};

/**
 * Runs OCR in a child process, which isolates the API from its CPU time and from
 * native crashes. The process starts on the first call and after a failure.
 * `findModels()` returns `{detectionPath, recognitionPath, detectionOptions,
 * charactersPath}` or null. Calls to `recognizeBoxes` must not overlap.
 */
export const createOcrClient = findModels => {
  let worker = null;

  const stopWorker = () => {
    worker?.child.kill('SIGKILL');
    worker = null;
  };

  /** Returns the text boxes in `{data, width, height}`, or null without models. */
  const recognizeBoxes = async pixels => {
    if (!worker || worker.exitSignal.aborted) {
      const models = findModels();
      if (!models) return null;
      worker = startWorker(models);
    }
    const {child, exitSignal} = worker;
    const timer = setTimeout(stopWorker, RECOGNITION_TIMEOUT_MS);
    try {
      child.send(pixels);
      const [response] = await once(child, 'message', {signal: exitSignal});
      if (response.error) throw response.error;
      return response.boxes;
    } catch (error) {
      stopWorker();
      throw exitSignal.reason ?? error;
    } finally {
      clearTimeout(timer);
    }
  };

  return {recognizeBoxes, onApplicationShutdown: stopWorker};
};
