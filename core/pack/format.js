/** Raise it when an older app could no longer read the tables. */
export const PACK_FORMAT_VERSION = 1;

export const MANIFEST_FILE = 'manifest.json';
export const CHUNK_BYTES = 1024 * 1024;

export const packFileName = version => `${version}.sqlite`;

export const REGISTERS = ['standard', 'colloquial', 'slang', 'internet'];
export const MAX_EXAMPLES = 5;
