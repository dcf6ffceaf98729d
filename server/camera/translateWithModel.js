import {buildTranslationPrompt} from '../prompts/translation.js';

const MAX_BATCH_LINES = 40;
const INSTRUCTION_TOKENS = 400;
const BYTES_PER_TOKEN = 2;
const NUMBERED_LINE = /^\W{0,2}(?<number>\d{1,3})[.):]\**\s+(?<text>.+)$/;
const LATIN_TEXT = /^[\p{Script=Latin}\d\s.,;:!?'’‘"“”()&%°℃¥$@#/+…–—-]+$/u;

const estimateOutputTokens = line => 12 + 2 * line.text.length;

const estimateInputTokens = line =>
  Buffer.byteLength(JSON.stringify(line)) / BYTES_PER_TOKEN;

/** Returns the longest prefix of `lines` that fits `contextTokens` with its output. */
const selectBatch = (lines, contextTokens) => {
  const batch = [];
  let tokenCount = INSTRUCTION_TOKENS;
  for (const line of lines.slice(0, MAX_BATCH_LINES)) {
    tokenCount += estimateInputTokens(line) + estimateOutputTokens(line);
    if (tokenCount > contextTokens) break;
    batch.push(line);
  }
  return batch;
};

/** After an error or `timeoutMs`, returns the output lines completed before it. */
const generateOutputLines = async (batch, options) => {
  const {model, signal, timeoutMs, userId} = options;
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  const request = {
    messages: buildTranslationPrompt(batch),
    maxTokens: batch.reduce((sum, line) => sum + estimateOutputTokens(line), 0),
    temperature: 0,
    signal: AbortSignal.any([signal, timeout.signal]),
    userId,
  };
  let output = '';
  try {
    for await (const chunk of model.stream(request)) output += chunk;
    return output.split('\n');
  } catch {
    return output.split('\n').slice(0, -1);
  } finally {
    clearTimeout(timer);
  }
};

const stripMarkup = text => text.replaceAll('*', '').replace(/^"(.*)"$/, '$1');

/** Stops at the first number out of sequence: later lines may be misaligned. */
const parseTranslations = outputLines => {
  const translations = [];
  for (const outputLine of outputLines) {
    const match = NUMBERED_LINE.exec(outputLine.trim());
    if (!match) continue;
    if (Number(match.groups.number) !== translations.length + 1) break;
    translations.push(stripMarkup(match.groups.text));
  }
  return translations;
};

const isPlausibleEnglish = (translation, line) =>
  LATIN_TEXT.test(translation) &&
  /[a-z]{2}/i.test(translation) &&
  translation.length <= 30 + 10 * line.text.length;

const requestTranslations = async (lines, options) => {
  if (!options.model) return [];
  const batch = selectBatch(lines, options.model.contextTokens);
  if (batch.length === 0) return [];
  const translations = parseTranslations(
    await generateOutputLines(batch, options),
  );
  // Extra lines mean that the model split an input line, at an unknown index.
  return translations.length > batch.length ? [] : translations;
};

/**
 * Translates `{text, words}` lines in one request. `options` is
 * `{model, signal, timeoutMs, userId}`, and `model` may be null. Returns an
 * English string for each line, or null where the model produced no valid one.
 */
export const translateWithModel = async (lines, options) => {
  const translations = await requestTranslations(lines, options);
  return lines.map((line, index) => {
    const translation = translations[index] ?? '';
    return isPlausibleEnglish(translation, line) ? translation : null;
  });
};
