export const FREE_ENTRIES = 3;

const timeOf = ({at}) => Date.parse(at);
const oldestFirst = (a, b) => timeOf(a) - timeOf(b) || a.entryId - b.entryId;

/** Adds openings, each `{entryId, at}`, to a fixed set while it has free places. */
export const fillOpenEntries = (fixed, opened) =>
  [...fixed, ...[...opened].sort(oldestFirst)]
    .filter(
      ({entryId}, index, all) =>
        all.findIndex(other => other.entryId === entryId) === index,
    )
    .slice(0, FREE_ENTRIES);

/** The last entries opened before access ends, then the first ones after it. */
export const chooseOpenEntries = (opened, accessEnd) =>
  fillOpenEntries(
    opened
      .filter(entry => timeOf(entry) < accessEnd)
      .sort(oldestFirst)
      .reverse(),
    opened,
  );

export const isEntryOpen = (openEntries, entryId) =>
  openEntries.length < FREE_ENTRIES ||
  openEntries.some(entry => entry.entryId === entryId);
