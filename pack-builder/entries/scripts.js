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
