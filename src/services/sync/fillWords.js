import {getDictionary} from '../dictionary.js';

const IDS_PER_LOOKUP = 500;

/** Looks up the words of stars and cards that another client sent without them. */
export const fillWords = async store => {
  const ids = await store.idsWithoutWord();
  for (let start = 0; start < ids.length; start += IDS_PER_LOOKUP) {
    const some = ids.slice(start, start + IDS_PER_LOOKUP);
    await store.fillWords(await getDictionary().words(some));
  }
};
