import {
  acceptChanges,
  KEY_FIELDS,
  LISTS,
  readPage,
  studyDaysOf,
} from '../../../core/sync/index.js';
import {parseRecords} from '../../../core/validation/sync.js';

const overTheWire = value => JSON.parse(JSON.stringify(value));

/** The server's own validation, merging and paging, with maps in place of PostgreSQL. */
export const createMemoryApi = ({clock, pageSize}) => {
  const tables = Object.fromEntries(LISTS.map(list => [list, new Map()]));
  const rowsOf = list => [...tables[list].values()];
  let revision = 0;

  const account = {
    utcOffsetMinutes: 0,
    find: (list, field, values) =>
      rowsOf(list)
        .map(row => row.record)
        .filter(record => values.includes(record[field])),
    deriveStudyDays: dates =>
      studyDaysOf(account.find('reviewLogs', 'localDate', dates)),
    write: (list, records) => {
      for (const {details, ...record} of records) {
        tables[list].set(record[KEY_FIELDS[list]], {
          record,
          revision: ++revision,
        });
      }
    },
  };
  const read = (list, {after, to, limit}) =>
    rowsOf(list)
      .filter(row => row.revision > after && row.revision <= to)
      .sort((a, b) => a.revision - b.revision)
      .slice(0, limit);

  return {
    push: async changes => {
      const {lists, refused} = await parseRecords(overTheWire(changes));
      await acceptChanges(account, lists, clock.now());
      return {refused};
    },
    pull: async ({since}) =>
      overTheWire({
        ...(await readPage({since, revision, read, size: pageSize})),
        serverTime: new Date(clock.now()),
      }),
  };
};
