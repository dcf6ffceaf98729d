import {z} from 'zod';

const MAX_PACK_BYTES = 1024 ** 3;
const MAX_CHUNK_BYTES = 16 * 1024 ** 2;

const digest = z.string().regex(/^[0-9a-f]{64}$/);

/** A version names a file and is an ETag, so it holds no slash or quote. */
export const packVersionSchema = z.string().regex(/^\w[\w.-]{0,79}$/);

/** `manifest.json`, as the builder writes it. */
export const publishedManifestSchema = z
  .object({
    version: packVersionSchema,
    formatVersion: z.int().positive(),
    sizeBytes: z.int().positive().max(MAX_PACK_BYTES),
    sha256: digest,
    chunkBytes: z.int().positive().max(MAX_CHUNK_BYTES),
    chunks: z.array(digest),
  })
  .refine(
    ({chunks, sizeBytes, chunkBytes}) =>
      chunks.length === Math.ceil(sizeBytes / chunkBytes),
    'needs one digest for each chunk',
  );

/** `GET /dict/manifest`. The url is a path, so the session's token goes only to our API. */
export const manifestSchema = publishedManifestSchema.safeExtend({
  url: z.string().regex(/^\/\w[\w./-]*$/),
});
