// Interchangeable words, of which a sense usually lists only one.
const GROUPS = `phone telephone, photo photograph picture, bike bicycle, tv television,
  fridge refrigerator, plane airplane, exam examination, ad advert advertisement,
  math mathematics, lab laboratory, flu influenza, ok okay, info information,
  veggie vegetable, grandma grandmother, grandpa grandfather, till until,
  anyone anybody, everyone everybody, someone somebody, toward towards,
  bye goodbye, hi hello, kid child, id identity, ice iced,
  0 zero, 1 one, 2 two, 3 three, 4 four, 5 five, 6 six, 7 seven, 8 eight, 9 nine,
  10 ten, 100 hundred, 1000 thousand`;

const GROUP_BY_WORD = new Map();
for (const group of GROUPS.split(/,\s*/)) {
  const words = group.split(' ');
  words.forEach(word => GROUP_BY_WORD.set(word, words));
}

const isNumeral = word => /^\d+$/.test(word);

/** Returns the synonyms of `word`. "3" yields "three", but "three" does not yield "3". */
export const getSynonyms = word =>
  (GROUP_BY_WORD.get(word) ?? []).filter(
    synonym => synonym !== word && !isNumeral(synonym),
  );
