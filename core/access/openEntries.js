import {accessEndOf} from './entitlement.js';

export const FREE_ENTRIES = 3;

const timeOf = ({at}) => Date.parse(at);
const oldestFirst = (a, b) => timeOf(a) - timeOf(b) || a.entryId - b.entryId;
const isFirstOfItsEntry = ({entryId}, index, all) =>
  all.findIndex(other => other.entryId === entryId) === index;

/**
 * The entries that stay open without access, given further openings, each
 * `{entryId, at}`: the last ones before access ends, then the first ones after.
 * Once the server has fixed the set, only its free places fill.
 */
export const openEntriesAfter = (entitlement, opened) => {
  const {openEntries, areEntriesFixed} = entitlement;
  const all = [...openEntries, ...opened].sort(oldestFirst);
  const kept = areEntriesFixed
    ? openEntries
    : all.filter(entry => timeOf(entry) < accessEndOf(entitlement)).reverse();
  return [...kept, ...all].filter(isFirstOfItsEntry).slice(0, FREE_ENTRIES);
};

export const isEntryOpen = (openEntries, entryId) =>
  openEntries.length < FREE_ENTRIES ||
  openEntries.some(entry => entry.entryId === entryId);
