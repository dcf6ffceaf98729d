import {deleteDatabaseAsync, importDatabaseFromAssetAsync} from 'expo-sqlite';
import {chunkIndexes, chunkSize, packId} from '../../../core/download/index.js';
import {openPackDatabase, packDatabaseName} from '../packDatabase.js';

const CREATE = {create: true};

const packsFolder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('packs', CREATE);

// expo-sqlite can't list its databases, so a pack's folder stays while its database does.
const folderOf = async pack =>
  (await packsFolder()).getDirectoryHandle(packId(pack), CREATE);

const namesIn = folder => Array.fromAsync(folder.keys());

const partOf = async (folder, index) =>
  (await folder.getFileHandle(String(index))).getFile();

const deleteDatabase = async id => {
  // An import that was cut off leaves a journal in one of SQLite's six file slots.
  await deleteDatabaseAsync(`${packDatabaseName(id)}-journal`);
  await deleteDatabaseAsync(packDatabaseName(id));
};

/** Each chunk is a file in OPFS, where appending copies the whole file. Installing imports them. */
export const packFiles = {
  savedChunks: async pack => {
    const folder = await folderOf(pack);
    const names = await namesIn(folder);
    const present = chunkIndexes(pack).filter(index =>
      names.includes(String(index)),
    );
    const parts = await Promise.all(
      present.map(index => partOf(folder, index)),
    );
    // A write that was cut off leaves an empty file.
    return present.filter(
      (index, place) => parts[place].size === chunkSize(pack, index),
    );
  },

  writeChunk: async (pack, index, bytes) => {
    const folder = await folderOf(pack);
    const file = await folder.getFileHandle(String(index), CREATE);
    const writable = await file.createWritable();
    await writable.write(bytes);
    await writable.close();
  },

  readChunk: async (pack, index) => {
    const part = await partOf(await folderOf(pack), index);
    return new Uint8Array(await part.arrayBuffer());
  },

  freeBytes: async () => {
    const {quota, usage} = await navigator.storage.estimate();
    return quota - usage;
  },

  bytesToInstall: pack => pack.sizeBytes,

  install: async pack => {
    const folder = await folderOf(pack);
    const parts = await Promise.all(
      chunkIndexes(pack).map(index => partOf(folder, index)),
    );
    await deleteDatabase(packId(pack));
    const assetId = URL.createObjectURL(new Blob(parts));
    try {
      await importDatabaseFromAssetAsync(packDatabaseName(packId(pack)), {
        assetId,
        forceOverwrite: true,
      });
    } catch (error) {
      await deleteDatabase(packId(pack));
      throw error;
    } finally {
      URL.revokeObjectURL(assetId);
    }
  },

  open: pack => openPackDatabase(packId(pack)),

  keepOnly: async ({installed, target}) => {
    const packs = await packsFolder();
    const kept = [installed, target].filter(Boolean).map(packId);
    for (const id of await namesIn(packs)) {
      if (!kept.includes(id)) {
        await deleteDatabase(id);
        await packs.removeEntry(id, {recursive: true});
      }
    }
    if (installed) {
      const folder = await folderOf(installed);
      const parts = await namesIn(folder);
      await Promise.all(parts.map(name => folder.removeEntry(name)));
    }
  },
};
