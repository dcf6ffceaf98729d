import {Directory, File, FileMode, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import {
  chunkEnd,
  chunkIndexes,
  chunkSize,
  chunkStart,
  packId,
} from '../../../core/download/index.js';
import {openPackDatabase, packDatabaseName} from '../packDatabase.js';

// The pack must stay out of cloud backups. Android's are off in app.json. iOS backs
// up all but Caches and expo-file-system can't exempt a file, so there it may be purged.
const folder = () =>
  new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'packs');

const nameOf = pack => packDatabaseName(packId(pack));

const fileOf = pack => new File(folder(), nameOf(pack));

// File calls block the JavaScript thread, so taps get a turn between them.
const letOthersRun = () => new Promise(resolve => setTimeout(resolve));

// Not `file.write` with `append`: on iOS a full disk makes that raise an Objective-C exception.
const atChunk = (pack, index, mode, work) => {
  const handle = fileOf(pack).open(mode);
  try {
    handle.offset = chunkStart(pack, index);
    return work(handle);
  } finally {
    handle.close();
  }
};

/** Chunks are written into place in one file, which is then opened where it lies. */
export const packFiles = {
  /** A chunk that was skipped reads as zeros, which verifying finds. */
  savedChunks: async pack => {
    const file = fileOf(pack);
    const size = file.exists ? file.size : 0;
    return chunkIndexes(pack).filter(index => chunkEnd(pack, index) <= size);
  },

  writeChunk: async (pack, index, bytes) => {
    const file = fileOf(pack);
    if (!file.exists) {
      file.create({intermediates: true});
    }
    atChunk(pack, index, FileMode.ReadWrite, handle =>
      handle.writeBytes(bytes),
    );
  },

  readChunk: async (pack, index) => {
    await letOthersRun();
    return atChunk(pack, index, FileMode.ReadOnly, handle =>
      handle.readBytes(chunkSize(pack, index)),
    );
  },

  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,

  bytesToInstall: () => 0,

  install: async () => {},

  open: pack => openPackDatabase(packId(pack), folder().uri),

  keepOnly: async ({installed, target}) => {
    const kept = [installed, target].filter(Boolean).map(nameOf);
    const items = folder().exists ? folder().list() : [];
    items
      .filter(item => !kept.includes(item.name))
      .forEach(item => item.delete());
  },
};
