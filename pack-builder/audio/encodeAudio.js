import {hash} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, mkdirSync, readFileSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {Worker} from 'node:worker_threads';
import {readBatch} from './batchFile.js';
import {planClips} from './planClips.js';

const WORKER = 'encodeWorker.js';
const CODE_THAT_SHAPES_SOUND = [WORKER, 'shapeClip.js', 'signal.js'];
const MOST_WORKERS = 4;

const here = file => new URL(file, import.meta.url);

/** Clips made alike become one recipe with several names, sorted by inputs. */
const recipesOf = (plan, voice) => {
  const recipes = new Map();
  for (const [name, {shape, sources}] of plan) {
    const id = [...sources.map(voice.fingerprintOf), shape].join(' ');
    const names = [...(recipes.get(id)?.names ?? []), name];
    recipes.set(id, {id, shape, sources, names});
  }
  return [...recipes.keys()].sort().map(id => recipes.get(id));
};

/**
 * Decoders and synthesizers carry state from one sound to the next. So each
 * batch starts its own and is cached whole, and its members depend on the inputs
 * alone: neither the cache nor the number of cores can change a byte.
 */
const batchesOf = (recipes, voice, directory) => {
  const code = [...CODE_THAT_SHAPES_SOUND, voice.loaderUrl].map(file =>
    readFileSync(here(file), 'utf8'),
  );
  const groups = Array.from({length: voice.batchCount}, () => []);
  for (const recipe of recipes) {
    const digest = hash('sha1', recipe.id.split(' ')[0], 'buffer');
    groups[digest.readUInt32BE() % groups.length].push(recipe);
  }
  return groups
    .filter(group => group.length > 0)
    .map(group => {
      const inputs = JSON.stringify([voice.id, code, group.map(({id}) => id)]);
      return {recipes: group, file: join(directory, hash('sha1', inputs))};
    });
};

const encodeInWorkers = async (batches, {loaderUrl}, signal) => {
  const count = Math.min(availableParallelism(), MOST_WORKERS, batches.length);
  const workers = Array.from({length: count}, (_, worker) => {
    const share = batches.filter((batch, index) => index % count === worker);
    return new Worker(here(WORKER), {
      workerData: {loaderUrl, batches: share},
      execArgv: [],
    });
  });
  try {
    await Promise.all(workers.map(worker => once(worker, 'exit', {signal})));
  } finally {
    await Promise.all(workers.map(worker => worker.terminate()));
  }
};

/**
 * Resolves to the `{names, bytes}` clips for `entries` and any text made of them.
 * Workers start synchronously and terminate when `signal` aborts.
 *
 * `voice` is `{id, credits, batchCount, loaderUrl, catalogue, fingerprintOf}`.
 * `catalogue(entries)` names the source of each whole word and of each speaker's
 * syllables, and the module at `loaderUrl` decodes sources in a worker.
 */
export const encodeAudio = async ({entries, voice, cacheDirectory, signal}) => {
  const directory = join(cacheDirectory, 'audio');
  mkdirSync(directory, {recursive: true});
  const recipes = recipesOf(planClips(entries, voice), voice);
  const batches = batchesOf(recipes, voice, directory);
  await encodeInWorkers(
    batches.filter(({file}) => !existsSync(file)),
    voice,
    signal,
  );
  return batches.flatMap(batch =>
    readBatch(batch.file).map((bytes, index) => ({
      names: batch.recipes[index].names,
      bytes,
    })),
  );
};
