import {Directory, File, FileMode, Paths} from 'expo-file-system';
import {
  chunkEnd,
  chunkIndexes,
  chunkSize,
  chunkStart,
  packId,
} from '../../../core/download/index.js';
import {openPackDatabase, packDatabaseName} from '../packDatabase.js';

// The system never purges the document directory. It is kept out of cloud backups by
// plugins/withPackBackupExclusion.cjs on iOS and by allowBackup in app.json on Android.
const getPackDirectory = () => new Directory(Paths.document, 'packs');

const getFileName = pack => packDatabaseName(packId(pack));

const getFile = pack => new File(getPackDirectory(), getFileName(pack));

// File calls are synchronous, so a loop over chunks must yield for touch events.
const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve));

// Not `file.write` with `append`: on iOS a full disk makes that raise an Objective-C exception.
const withHandleAtChunk = (pack, index, mode, callback) => {
  const handle = getFile(pack).open(mode);
  try {
    handle.offset = chunkStart(pack, index);
    return callback(handle);
  } finally {
    handle.close();
  }
};

/** Writes each chunk at its offset in one file, which SQLite then opens without a copy. */
export const packFiles = {
  /** A skipped chunk below the end of the file reads as zeros, which verification detects. */
  savedChunks: async pack => {
    const file = getFile(pack);
    const size = file.exists ? file.size : 0;
    return chunkIndexes(pack).filter(index => chunkEnd(pack, index) <= size);
  },

  writeChunk: async (pack, index, bytes) => {
    const file = getFile(pack);
    if (!file.exists) {
      file.create({intermediates: true});
    }
    withHandleAtChunk(pack, index, FileMode.ReadWrite, handle =>
      handle.writeBytes(bytes),
    );
  },

  readChunk: async (pack, index) => {
    await yieldToEventLoop();
    return withHandleAtChunk(pack, index, FileMode.ReadOnly, handle =>
      handle.readBytes(chunkSize(pack, index)),
    );
  },

  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,

  bytesToInstall: () => 0,

  install: async () => {},

  open: pack => openPackDatabase(packId(pack), getPackDirectory().uri),

  keepOnly: async ({installed, target}) => {
    const directory = getPackDirectory();
    if (!directory.exists) {
      return;
    }
    const keptNames = [installed, target].filter(Boolean).map(getFileName);
    for (const entry of directory.list()) {
      if (!keptNames.includes(entry.name)) {
        entry.delete();
      }
    }
  },
};
