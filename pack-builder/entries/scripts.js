import {Converter} from 'opencc-js';

const lazily = options => {
  let convert;
  return text => (convert ??= Converter(options))(text);
};

// Taiwan's standard forms (裡, 著, 為) are the ones that CC-CEDICT uses.
export const toTraditional = lazily({from: 'cn', to: 'tw'});
export const fromTraditional = lazily({from: 'tw', to: 'cn'});

/** For text in either script: unlike `fromTraditional`, it leaves 著 and 么 alone. */
export const toSimplified = lazily({from: 't', to: 'cn'});

export const isAllHanzi = text => /^\p{sc=Han}+$/u.test(text);

// Spellings that remain when Taiwanese text is simplified character by character.
const MAINLAND_SPELLINGS = [
  [/甚么/g, '什么'],
  [/计画/g, '计划'],
  [/想像/g, '想象'],
  [/部份/g, '部分'],
  [/义大利/g, '意大利'],
  [/(?<![显名原巨专卓土编所昭])著(?![名作称述者])/g, '着'],
];

export const applyMainlandSpellings = text =>
  MAINLAND_SPELLINGS.reduce(
    (result, [pattern, spelling]) => result.replace(pattern, spelling),
    text,
  );
