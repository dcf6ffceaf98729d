import {fork} from 'node:child_process';
import {on} from 'node:events';
import {constants, getPriority, setPriority} from 'node:os';
import {basename} from 'node:path';
import {ModelError} from './index.js';

const WORKER_URL = new URL('./llamaWorker.js', import.meta.url);

const startWorker = (modelPath, {modelContext, modelThreads}) => {
  const worker = fork(WORKER_URL, [modelPath, modelContext, modelThreads], {
    execArgv: [],
  });
  // An active request receives the error through its own listener.
  worker.on('error', () => {});
  // Priority is per thread on Linux, so it is set before the worker starts threads.
  if (worker.pid) {
    const {PRIORITY_BELOW_NORMAL} = constants.priority;
    setPriority(worker.pid, Math.max(getPriority(), PRIORITY_BELOW_NORMAL));
  }
  return worker;
};

/**
 * Runs the GGUF file at `modelPath` on llama.cpp, one request at a time. Inference
 * runs in a child process, so it can neither block nor crash the API. The first
 * request after a crash starts a new process.
 */
export const createLocalModel = (modelPath, settings) => {
  let worker = startWorker(modelPath, settings);
  let lastRequestId = 0;

  return {
    name: basename(modelPath, '.gguf'),
    contextTokens: settings.modelContext,

    async *stream({signal, ...request}) {
      if (!worker.connected) worker = startWorker(modelPath, settings);
      const id = ++lastRequestId;
      const messages = on(worker, 'message', {signal, close: ['disconnect']});
      worker.send({id, request});
      try {
        for await (const [message] of messages) {
          // Chunks of an aborted request may still be in the IPC channel.
          if (message.id !== id) continue;
          if (message.errorCode) {
            throw new ModelError(message.errorCode, message.errorMessage);
          }
          if (message.done) return;
          yield message.text;
        }
        throw new Error('the process exited');
      } catch (error) {
        signal?.throwIfAborted();
        if (error instanceof ModelError) throw error;
        throw new ModelError('failed', `${modelPath} failed: ${error.message}`);
      } finally {
        if (worker.connected) worker.send({id, abort: true});
      }
    },

    onApplicationShutdown: () => worker.kill('SIGKILL'),
  };
};
