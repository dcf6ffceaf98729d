// A clip is about one database page long, so a row for each would leave a fifth
// of the pages empty. Clips lie end to end in banks instead.
const SCHEMA = `
  CREATE TABLE audio_banks (id INTEGER PRIMARY KEY, bytes BLOB NOT NULL);
  CREATE TABLE audio_clips (
    name TEXT PRIMARY KEY,
    bankId INTEGER NOT NULL,
    start INTEGER NOT NULL,
    length INTEGER NOT NULL
  ) WITHOUT ROWID;`;
const BANK_BYTES = 24 * 1024;

const banksOf = clips => {
  const banks = [];
  let size = Infinity;
  for (const clip of clips) {
    if (size >= BANK_BYTES) {
      banks.push([]);
      size = 0;
    }
    banks.at(-1).push({...clip, start: size});
    size += clip.bytes.length;
  }
  return banks;
};

/** Stores what `encodeAudio` made, for `readAudio` to join. */
export const writeClips = (database, clips) =>
  database.transaction(() => {
    database.exec(SCHEMA);
    const addBank = database.prepare('INSERT INTO audio_banks VALUES (?, ?)');
    const addClip = database.prepare(
      'INSERT INTO audio_clips VALUES (?, ?, ?, ?)',
    );
    banksOf(clips).forEach((bank, bankId) => {
      addBank.run(bankId, Buffer.concat(bank.map(({bytes}) => bytes)));
      for (const {names, start, bytes} of bank) {
        names.forEach(name => addClip.run(name, bankId, start, bytes.length));
      }
    });
  })();
