import {z} from 'zod';
import {GRADES, MAX_INTERVAL_DAYS} from '../scheduler/index.js';
import {
  CURSOR_PATTERN,
  DEFAULTS,
  emptyLists,
  LISTS,
  RECORD_BATCH_SIZE,
  SNAPSHOT_LIMITS,
  snapshotOf,
  storable,
} from '../sync/index.js';

export const MAX_PUSHED_RECORDS = 50_000;

const text = max =>
  z
    .string()
    .max(max)
    .refine(value => storable(value) === value, 'Invalid characters');

// Within these years ISO times sort as text, in every time zone.
const isInRange = value => value >= '1970' && value < '9999';

const time = z.iso
  .datetime({offset: true})
  .transform(value => new Date(value).toISOString())
  .refine(isInRange, 'Invalid year');
const date = z.iso.date().refine(isInRange, 'Invalid year');
const entryId = z.int().positive();
const count = z.int32().nonnegative();
const days = z.number().min(0).max(MAX_INTERVAL_DAYS);
const name = text(200).min(1);
const flag = z.boolean().nullish();

const word = z
  .object({
    simplified: text(SNAPSHOT_LIMITS.simplified).min(1),
    traditional: text(SNAPSHOT_LIMITS.traditional).nullish(),
    pinyin: text(SNAPSHOT_LIMITS.pinyin).nullish(),
    gloss: text(SNAPSHOT_LIMITS.gloss).nullish(),
    audioKey: text(SNAPSHOT_LIMITS.audioKey).nullish(),
    sensitive: flag,
  })
  .nullish();

const withSnapshot = record => ({
  ...record,
  word: record.word && snapshotOf({...record.word, id: record.entryId}),
});

const RECORD_SCHEMAS = {
  stars: z
    .object({entryId, createdAt: time, updatedAt: time, deleted: flag, word})
    .transform(withSnapshot),
  cards: z
    .object({
      entryId,
      state: z.enum(['new', 'learning', 'review', 'relearning']),
      ease: z.number().positive(),
      intervalDays: days,
      due: time,
      reps: count,
      lapses: count,
      suspended: flag,
      deleted: flag,
      updatedAt: time,
      word,
    })
    .transform(withSnapshot),
  studyDays: z.object({
    date,
    newCount: count,
    reviewCount: count,
    correctRate: z.number().min(0).max(1),
  }),
  reviewLogs: z
    .object({
      id: z.preprocess(
        id => (Number.isSafeInteger(id) ? String(id) : id),
        name,
      ),
      entryId,
      grade: z.enum(GRADES),
      at: time,
      elapsedMs: z.number().min(0).transform(Math.round).pipe(z.int()),
      localDate: date.nullish(),
      kind: z.enum(['grade', 'known', 'void']).nullish(),
      voids: name.nullish(),
      sessionId: name.nullish(),
      mode: z.enum(['reading', 'recall', 'listening']).nullish(),
      wasNew: flag,
      intervalBefore: days.nullish(),
      intervalAfter: days.nullish(),
    })
    .refine(log => (log.kind === 'void') === Boolean(log.voids), {
      path: ['voids'],
      message: 'A log names the log that it undoes only when its kind is void',
    }),
};

const utcOffsetMinutes = z
  .int()
  .min(-16 * 60)
  .max(16 * 60);
const records = z
  .array(z.unknown())
  .max(
    MAX_PUSHED_RECORDS,
    `Sync up to ${MAX_PUSHED_RECORDS} records of a list at a time.`,
  )
  .nullish();

/** Validates the envelope only: `parseRecords` validates each record. */
export const pushSchema = z.looseObject({
  ...Object.fromEntries(LISTS.map(list => [list, records])),
  utcOffsetMinutes: utcOffsetMinutes.optional(),
});

export const pullSchema = z.object({
  since: z
    .string()
    .optional()
    .transform(since => since || '0')
    .refine(
      since => CURSOR_PATTERN.test(since),
      'since must be 0 or the cursor of an earlier reply.',
    ),
  utcOffsetMinutes: z.coerce.number().pipe(utcOffsetMinutes).optional(),
});

const withoutBlanks = record =>
  Object.fromEntries(
    Object.entries(record).filter(([, value]) => value != null),
  );

// "Z" and "+00:00" are how clients write UTC, whatever their time zone.
const NONZERO_UTC_OFFSET = /[+-](?!00:00)\d\d:\d\d$/;

const completeRecord = (list, row, parsedRow) => {
  const record = {...DEFAULTS[list], ...withoutBlanks(parsedRow)};
  if (list === 'reviewLogs' && NONZERO_UTC_OFFSET.test(row.at)) {
    record.localDate ??= row.at.slice(0, 10);
  }
  return record;
};

const formatIssue = ({path, message}) =>
  `${path.join('.') || 'record'}: ${message}`;

const rejectUnknownLists = pushed =>
  Object.keys(pushed)
    .filter(key => !LISTS.includes(key))
    .filter(key => Array.isArray(pushed[key]) && pushed[key].length > 0)
    .map(list => ({
      list,
      index: null,
      message: `Unknown list: expected one of ${LISTS.join(', ')}`,
    }));

/**
 * Splits `pushed` into `lists` of complete records and the `refused` rows. It awaits
 * `yieldControl()` after every RECORD_BATCH_SIZE rows.
 */
export const parseRecords = async (pushed, yieldControl) => {
  const lists = emptyLists();
  const refused = rejectUnknownLists(pushed);
  for (const list of LISTS) {
    for (const [index, row] of (pushed[list] ?? []).entries()) {
      const {data, error} = RECORD_SCHEMAS[list].safeParse(row);
      if (error) {
        refused.push({list, index, message: formatIssue(error.issues[0])});
      } else {
        lists[list].push(completeRecord(list, row, data));
      }
      if ((index + 1) % RECORD_BATCH_SIZE === 0) await yieldControl?.();
    }
  }
  return {lists, refused};
};
