import {capitalize} from '../pinyin/index.js';
import {audioKeyOf} from '../speech/index.js';

const LATIN_PUNCTUATION = {
  '。': '. ',
  '，': ', ',
  '、': ', ',
  '！': '! ',
  '？': '? ',
  '：': ': ',
  '；': '; ',
  '（': ' (',
  '）': ') ',
  '“': ' “',
  '”': '” ',
  '「': ' “',
  '」': '” ',
  '《': ' “',
  '》': '” ',
  '『': ' ‘',
  '』': '’ ',
};

const ENDS_SENTENCE = /[。！？.!?]/;

const pinyinOf = segments => {
  const pinyin = segments
    .map(({text, entry}) =>
      entry
        ? ` ${entry.pinyin} `
        : text.replace(/./g, mark => LATIN_PUNCTUATION[mark] ?? mark),
    )
    .join('')
    .replace(/(\p{L}) {2}r /gu, '$1r ')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[.,!?:;)”’])|([(“‘]) /g, '$1')
    .trim();
  const isSentence = segments.some(
    ({text, entry}) => !entry && ENDS_SENTENCE.test(text),
  );
  return isSentence
    ? pinyin.replace(
        /(^[“"]?|[.!?]”? “?|: “)(\p{L})/gu,
        (_, before, letter) => before + capitalize(letter),
      )
    : pinyin;
};

const soundOf = ({text, entry}) => entry ?? {simplified: text, reading: ''};

const toToken = ({text, entry, traditional}) => ({
  text,
  simplified: entry?.simplified ?? text,
  traditional: traditional ?? entry?.traditional ?? text,
  pinyin: entry?.pinyin ?? '',
  entryId: entry?.id ?? null,
  gloss: entry?.gloss ?? '',
  sensitive: Boolean(entry?.sensitive),
  audioKey: entry ? audioKeyOf([entry]) : '',
});

/** Segments `{text, entry, traditional?}` as a Sentence. */
export const toSentence = segments => {
  const tokens = segments.map(toToken);
  return {
    simplified: tokens.map(token => token.simplified).join(''),
    traditional: tokens.map(token => token.traditional).join(''),
    pinyin: pinyinOf(segments),
    audioKey: audioKeyOf(segments.map(soundOf)),
    tokens,
  };
};
