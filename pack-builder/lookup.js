import {createInterface} from 'node:readline';
import Database from 'better-sqlite3';
import {openDictionary} from '../core/dictionary/index.js';
import {summarizeWord} from '../core/dictionary/word.js';
import {connectSync} from '../core/sql/index.js';
import {QueryTooLongError} from '../core/validation/search.js';
import {readFolders} from './settings.js';
import {currentPack} from './write/publish.js';

const USAGE = `Usage: npm run -s lookup -- <hanzi, pinyin or English>
       npm run -s lookup -- --json    (one query a line on standard input)`;

const fail = message => {
  console.error(message);
  process.exitCode = 1;
};

const runSearch = async (dictionary, query) => {
  try {
    return await dictionary.search(query);
  } catch (error) {
    if (!(error instanceof QueryTooLongError)) {
      throw error;
    }
    return {results: [], suggestions: [], error: error.message};
  }
};

const formatWord = ({simplified, traditional, pinyin, gloss}) =>
  `${simplified}${traditional === simplified ? '' : ` [${traditional}]`}  ${pinyin}  ${gloss}`;

const printText = async (dictionary, query) => {
  const {results, suggestions, sentence, error} = await runSearch(
    dictionary,
    query,
  );
  if (error) {
    return fail(error);
  }
  if (sentence) {
    console.log(`${sentence.pinyin}\n`);
  }
  if (results.length === 0) {
    console.log(suggestions.length > 0 ? 'No match. Close to it:' : 'No match');
  }
  [...results, ...suggestions].forEach(word => console.log(formatWord(word)));
};

const printJson = async (dictionary, query) => {
  const start = performance.now();
  const {results, error} = await runSearch(dictionary, query);
  const ms = Number((performance.now() - start).toFixed(3));
  console.log(
    JSON.stringify({query, ms, results: results.map(summarizeWord), error}),
  );
};

const main = async args => {
  const isJson = args.includes('--json');
  const query = args.filter(arg => arg !== '--json').join(' ');
  if (args.includes('--help')) {
    return console.log(USAGE);
  }
  if (!query && !isJson) {
    return fail(USAGE);
  }
  const {packDirectory} = readFolders();
  const pack = currentPack(packDirectory);
  if (!pack) {
    return fail(
      `There is no pack in ${packDirectory}. Run "npm run pack:build" first.`,
    );
  }
  const dictionary = openDictionary(
    connectSync(new Database(pack.file, {readonly: true})),
  );
  const queries = query
    ? [query]
    : createInterface({input: process.stdin, crlfDelay: Infinity});
  for await (const line of queries) {
    await (isJson ? printJson : printText)(dictionary, line);
  }
};

// A reader such as `head` may stop early.
process.stdout.on('error', error =>
  process.exit(error.code === 'EPIPE' ? 0 : 1),
);

await main(process.argv.slice(2));
