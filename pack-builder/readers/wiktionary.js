import path from 'node:path';
import {groupBy} from '../collections.js';
import {readStardictArchive, readStardictFolder} from './stardict.js';

const OTHER_LANGUAGE =
  /\b(Cantonese|Min|Hakka|Hokkien|Xiang|Wu|Teochew|Sichuanese|Jin|Gan|Hainanese|Dungan|Taishanese|Pinghua|Shanghainese|Wenzhounese|Suzhounese|Huizhou|Xiamen|Quanzhou|Zhangzhou|Waxiang|Tuhua|dialectal|regional|(?<!Beijing|Northeastern|Taiwanese|Standard|chiefly|and) Mandarin)\b/;
const ALSO_MANDARIN = /(^|, )(chiefly )?Mandarin(,|$)/;
const DISUSED = /\bobsolete\b/;

const NO_MEANING =
  /^\^?[†‡]|^(an? )?(\w+ )?(alternative|variant|synonym|erhua|misspelling|short|simplified|traditional|original|ancient|obsolete|archaic)( \w+)? (of|for) \P{ASCII}|^(only )?used in \P{ASCII}|^see \P{ASCII}|needs a translation|used other than|rfdef|Template:|\{\{|\[\[/iu;
const SMALL_PLACE =
  /～(鎮|村|鄉|街道|社區|里)|\b(an?|former|rural|urban) (town|township|village|subdistrict|community|residential community|(forestry|management|administrative) (area|zone)|(state )?farm|neighbou?rhood)\b/i;
const ENTITIES = {amp: '&', lt: '<', gt: '>', quot: '"', nbsp: ' '};

const plainText = html =>
  html
    .replace(/<\/?[a-z]+>/g, '')
    .replace(/&(amp|lt|gt|quot|nbsp);/g, (_, name) => ENTITIES[name])
    .split('\n')[0];

const isMandarinMeaning = text => {
  const [, labels = '', meaning] = /^(?:\(([^)]*)\))?\s*(.*)/.exec(text);
  return (
    /[a-z]{2}/i.test(meaning) &&
    !DISUSED.test(labels) &&
    (!OTHER_LANGUAGE.test(labels) || ALSO_MANDARIN.test(labels)) &&
    !NO_MEANING.test(meaning)
  );
};

/** Rewrites Wiktionary's notation as CC-CEDICT's, which the later stages read. */
const inCedictNotation = text =>
  text
    .replace(/\(～[^)]*\)\s*/g, '')
    .replace(/\s*\(Classifier: [^)]*\)+/g, '')
    .replace(/(\p{sc=Han}+)[／/](\p{sc=Han}+)/gu, '$1|$2')
    .replace(/(?<!\betc|\.\w|\.)[.:]$/, '');

export const parseArticle = html =>
  [...html.matchAll(/<i>([^<]*)<\/i><br><ol>(.*?)<\/ol>/gs)].flatMap(
    ([, partOfSpeech, items]) =>
      [...items.matchAll(/<li>(.*?)<\/li>/gs)]
        .map(([, item]) => ({
          text: plainText(item),
          isName: partOfSpeech === 'name',
        }))
        .filter(
          ({text, isName}) =>
            isMandarinMeaning(text) && !(isName && SMALL_PLACE.test(text)),
        )
        .map(({text, isName}) => ({text: inCedictNotation(text), isName})),
  );

const readPinyin = file =>
  groupBy(
    readStardictArchive(file)
      .filter(({headword}) => !/\d/.test(headword))
      .flatMap(({headword, html}) =>
        [...html.matchAll(/Hanyu Pinyin reading of ([\p{sc=Han}，]+)/gu)].map(
          ([, traditional]) => ({traditional, pinyin: headword}),
        ),
      ),
    ({traditional}) => traditional,
  );

export const readWiktionary = directory => {
  const fileOf = language =>
    path.join(
      directory,
      `wiktionary/${language}-English Wiktionary dictionary stardict`,
    );
  const pinyinOf = readPinyin(`${fileOf('Mandarin')}.tar.gz`);
  return readStardictFolder(fileOf('Chinese')).flatMap(({headword, html}) => {
    const meanings = parseArticle(html);
    if (meanings.length === 0) {
      return [];
    }
    const readings = pinyinOf.get(headword) ?? [];
    return {
      traditional: headword,
      pinyin: readings.length === 1 ? readings[0].pinyin : undefined,
      definitions: meanings.map(({text}) => text),
      isName: meanings.every(({isName}) => isName),
      source: 'wiktionary',
    };
  });
};
