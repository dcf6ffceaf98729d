import {createHash} from 'node:crypto';
import {createReadStream, existsSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {downloadFile} from 'ipull';
import {buildDownloadUrl, fetchPublishedSha256} from './modelScope.js';

const RETRY = {retries: 8, factor: 2, minTimeout: 200, maxTimeout: 5000};

const computeSha256 = async filePath => {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
};

/** ipull retries dropped connections, and resumes from `${savePath}.ipull`. */
const downloadToPath = async (url, savePath, {signal, showProgress}) => {
  const downloader = await downloadFile({
    url,
    savePath,
    retry: RETRY,
    cliProgress: showProgress,
  });
  const closeDownloader = () => downloader.close();
  signal?.addEventListener('abort', closeDownloader);
  try {
    signal?.throwIfAborted();
    await downloader.download();
    signal?.throwIfAborted();
  } finally {
    signal?.removeEventListener('abort', closeDownloader);
    await closeDownloader();
  }
};

const downloadVerifiedFile = async (file, {modelDir, modelHubUrl}, options) => {
  const targetPath = join(modelDir, file.saveAs);
  const unverifiedPath = `${targetPath}.unverified`;
  const expectedSha256 = await fetchPublishedSha256(modelHubUrl, file);
  const url = buildDownloadUrl(modelHubUrl, file);
  await downloadToPath(url, unverifiedPath, options);
  const actualSha256 = await computeSha256(unverifiedPath);
  if (actualSha256 !== expectedSha256) {
    await rm(unverifiedPath);
    throw new Error(`SHA-256 is ${actualSha256}, expected ${expectedSha256}`);
  }
  await rename(unverifiedPath, targetPath);
};

export const findMissingFiles = (files, {modelDir}) =>
  files.filter(({saveAs}) => !existsSync(join(modelDir, saveAs)));

export const formatTotalSize = files => {
  const megabytes = files.reduce((sum, file) => sum + file.megabytes, 0);
  return megabytes < 1000
    ? `${Math.ceil(megabytes)} MB`
    : `${(megabytes / 1000).toFixed(1)} GB`;
};

/**
 * Downloads each `{repository, path, saveAs}` that `settings.modelDir` lacks from
 * `settings.modelHubUrl`. A file is renamed to `saveAs` only after its SHA-256
 * matches the hub's listing. `options` is `{signal, showProgress}`.
 */
export const downloadModelFiles = async (files, settings, options = {}) => {
  for (const file of findMissingFiles(files, settings)) {
    try {
      await downloadVerifiedFile(file, settings, options);
    } catch (cause) {
      const reason = cause.cause?.code ?? cause.message;
      throw new Error(
        `Cannot download ${file.repository}/${file.path} from ${settings.modelHubUrl}: ${reason}`,
        {cause},
      );
    }
  }
};
