const INVISIBLE = /[\p{Cf}\p{Cs}\p{Variation_Selector}]/gu;
const APOSTROPHES = /[‘’‛ʼʹ`´′]/g;
// NFKC would turn ™, ㊗ and keycaps into letters, hanzi and digits.
const EMOJI = /\p{Extended_Pictographic}|.\u20e3/gu;

export const visibleText = text => text.replace(INVISIBLE, '');

/** Undoes what keyboards and copying add: widths, odd spaces, invisible marks, emoji, case. */
export const cleanQuery = text =>
  visibleText(text)
    .replace(EMOJI, ' ')
    .replace(APOSTROPHES, "'")
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ɑ/g, 'a')
    .replace(/ɡ/g, 'g')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Returns the lookup form of `text`: without punctuation, unless it has nothing else (%). */
export const normalizeSpelling = text => {
  if (/^[一-鿿]+$/.test(text)) {
    return text;
  }
  const cleaned = cleanQuery(text);
  return cleaned.replace(/[^\p{L}\p{N}\p{Script=Han}]/gu, '') || cleaned;
};
