import {decodeHex} from '../sql/decodeHex.js';
import {waysToSay} from './clipNames.js';

// Each word takes the first of its ways whose clips are all in the pack. Bytes
// travel as hex because expo-sqlite's web build garbles BLOBs from several rows.
const CLIPS_OF_WORDS = `
  SELECT hex(substr(bank.bytes, clip.start + 1, clip.length)) AS hex
  FROM json_each(?) AS word
  CROSS JOIN json_each((
    SELECT way.value FROM json_each(word.value) AS way
    WHERE NOT EXISTS (
      SELECT 1 FROM json_each(way.value) AS needed
      WHERE NOT EXISTS (SELECT 1 FROM audio_clips WHERE name = needed.value)
    )
    ORDER BY way.key LIMIT 1
  )) AS part
  CROSS JOIN audio_clips AS clip ON clip.name = part.value
  CROSS JOIN audio_banks AS bank ON bank.id = clip.bankId
  ORDER BY word.key, part.key`;

/** The MP3 of a key, joined from the pack's clips; empty if it says nothing. */
export const readAudio = async (connection, audioKey) => {
  const ways = JSON.stringify(waysToSay(audioKey));
  const clips = await connection.all(CLIPS_OF_WORDS, [ways]);
  return decodeHex(clips.map(clip => clip.hex).join(''));
};
