import {extractLabels, isSensitive} from './labels.js';
import {referencesIn, spaceSyllables} from './references.js';

const MEASURE_WORDS = /^CL: ?(.*)$|\s*\(CL: ?([^)]*)\)|[,;] CL: ?([^)]*)/g;
const TAIWAN_READING = /^Taiwan pr\. \[([^\]]+)\]$/;
const TAIWAN_READING_NOTE = /\s*\(Taiwan pr\. \[([^\]]+)\]\)/;
const POINTER =
  /^(?:(?<variant>(?:[\w.]+ ){0,2}variant of|erhua form of)|(?<part>used in)|see|same as|abbr\. (?:for|of)|also written|now written) (?=[^\s]*\p{sc=Han})[^\s[]+(?:\[[^\]]*\])?$/u;

/** A sense that only sends the reader elsewhere: its kind and where to. */
const pointerOf = text => {
  const groups = POINTER.exec(text)?.groups;
  const [reference] = groups ? referencesIn(text) : [];
  if (!reference) {
    return null;
  }
  const kind = ['variant', 'part'].find(name => groups[name]) ?? 'synonym';
  return {kind, reference};
};

const parseSense = definition => {
  const {text, labels} = extractLabels(definition);
  return {
    text,
    labels,
    sensitive: isSensitive({text, labels}),
    pointer: pointerOf(text),
  };
};

/** Separates an entry's meanings from the measure words and Taiwan reading among them. */
export const parseDefinitions = definitions => {
  const measureWordReferences = [];
  let taiwanReading = null;
  const takeMeasureWords = (_, whole, bracketed, trailing) => {
    measureWordReferences.push(...referencesIn(whole ?? bracketed ?? trailing));
    return '';
  };
  const takeTaiwanReading = (_, reading) => {
    taiwanReading ??= spaceSyllables(reading);
    return '';
  };
  // Among several senses, a note on one says nothing of the others.
  const taiwanPattern =
    definitions.length === 1 ? TAIWAN_READING_NOTE : TAIWAN_READING;

  const senses = [...new Set(definitions)]
    .map(definition =>
      definition
        .replace(MEASURE_WORDS, takeMeasureWords)
        .replace(taiwanPattern, takeTaiwanReading)
        .trim(),
    )
    .filter(Boolean)
    .map(parseSense);
  return {senses, measureWordReferences, taiwanReading};
};
