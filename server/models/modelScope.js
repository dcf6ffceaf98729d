// ModelScope's HTTP API, with the paths that its Python SDK requests.
import {z} from 'zod';

const REVISION = 'master';
const LISTING_TIMEOUT_MS = 30_000;

const listingSchema = z.object({
  Data: z.object({
    Files: z.array(z.object({Path: z.string(), Sha256: z.string().nullish()})),
  }),
});

const buildRepositoryUrl = (hubUrl, repository) =>
  `${hubUrl.replace(/\/+$/, '')}/api/v1/models/${repository}/repo`;

export const buildDownloadUrl = (hubUrl, {repository, path}) => {
  const query = new URLSearchParams({Revision: REVISION, FilePath: path});
  return `${buildRepositoryUrl(hubUrl, repository)}?${query}`;
};

/** Returns the SHA-256 that the file listing of `repository` states for `path`. */
export const fetchPublishedSha256 = async (hubUrl, {repository, path}) => {
  const query = new URLSearchParams({Revision: REVISION, Recursive: 'True'});
  const url = `${buildRepositoryUrl(hubUrl, repository)}/files?${query}`;
  const response = await fetch(url, {
    signal: AbortSignal.timeout(LISTING_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`the file listing returned HTTP ${response.status}`);
  }
  const listing = listingSchema.safeParse(await response.json());
  if (!listing.success) throw new Error('the response has no Data.Files');
  const file = listing.data.Data.Files.find(({Path}) => Path === path);
  if (!file?.Sha256) throw new Error('the file listing has no SHA-256 for it');
  return file.Sha256;
};
