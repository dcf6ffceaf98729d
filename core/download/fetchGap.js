import {chunkStart, endOfFirstGap, packEtag} from './chunks.js';
import {Failure, Setback} from './errors.js';
import {exchange} from './exchange.js';

const REPORT_EVERY_MS = 250;
// Past these the damage is no accident, and more tries would only cost data.
const MAX_CORRUPT_IN_A_ROW = 3;
const MAX_TRIES_OF_A_CHUNK = 4;
// A network that always strips Range leaves only reading past the bytes we have.
const WHOLE_REPLIES_TO_REFUSE = 3;

/** The first run of missing bytes, beginning inside the chunk that was cut off. */
const nextGap = ({assembler, getState}) => {
  const {target, missing} = getState();
  const first = assembler.partial(target)?.index ?? missing[0];
  return {
    first,
    start: assembler.nextOffset(target, first),
    end: endOfFirstGap(
      target,
      missing.filter(index => index >= first),
    ),
  };
};

const headersFor = (pack, {start, end}) => ({
  Range: `bytes=${start}-${end < pack.sizeBytes ? end - 1 : ''}`,
  'If-Range': packEtag(pack.version),
  // A cache would give a corrupt chunk back, and keep a second copy of the pack.
  'Cache-Control': 'no-cache, no-store',
});

/** Where in the pack the reply's body starts. */
const offsetOf = ({status, headers}, pack, gap, tally) => {
  if (status === 200) {
    if (gap.start > 0 && ++tally.wholeReplies <= WHOLE_REPLIES_TO_REFUSE) {
      throw new Setback('range');
    }
    return 0;
  }
  const [, start, size] =
    /^bytes (\d+)-\d+\/(\d+)$/.exec(headers.get('Content-Range')) ?? [];
  if (Number(start) !== gap.start || Number(size) !== pack.sizeBytes) {
    throw new Setback('range');
  }
  tally.wholeReplies = 0;
  return gap.start;
};

const createReporter = ({assembler, clock, dispatch}, pack) => {
  let reportedAt = -Infinity;
  const report = savedChunk => {
    reportedAt = clock.now();
    const partialBytes = assembler.partial(pack)?.filled;
    dispatch({type: 'progressed', savedChunk, partialBytes, at: reportedAt});
  };
  const isDue = () => Math.abs(clock.now() - reportedAt) >= REPORT_EVERY_MS;
  return {report, reportIfDue: () => isDue() && report()};
};

/** Saves a chunk if it matches its digest, and tells whether it did. */
const saveIfSound = async ({files, sha256, tally}, pack, index, bytes) => {
  const digest = pack.chunks[index];
  if ((await sha256(bytes)) === digest) {
    await files.writeChunk(pack, index, bytes);
    return true;
  }
  tally.corruptTries[digest] = (tally.corruptTries[digest] ?? 0) + 1;
  if (tally.corruptTries[digest] >= MAX_TRIES_OF_A_CHUNK) {
    throw new Failure('corrupt');
  }
  return false;
};

/**
 * Streams one gap to disk. A corrupt chunk is left as a new gap and the stream
 * goes on, since hanging up would waste all that is already on its way.
 */
export const fetchGap = run => {
  const pack = run.getState().target;
  const gap = nextGap(run);
  const {report, reportIfDue} = createReporter(run, pack);
  let index = gap.first;
  let corruptInARow = 0;
  const isFilled = () => chunkStart(pack, index) >= gap.end;

  const takePiece = async (piece, offset) => {
    let bytes;
    while (
      !isFilled() &&
      (bytes = run.assembler.add(pack, index, piece, offset))
    ) {
      if (await saveIfSound(run, pack, index, bytes)) {
        corruptInARow = 0;
        report(index);
      } else if (++corruptInARow >= MAX_CORRUPT_IN_A_ROW) {
        throw new Setback('corrupt');
      }
      index++;
    }
  };

  return exchange(
    run,
    pack.url,
    headersFor(pack, gap),
    async (response, listen) => {
      let offset = offsetOf(response, pack, gap, run.tally);
      const reader = response.body.getReader();
      run.dispatch({type: 'connected'});
      try {
        while (!isFilled()) {
          reportIfDue();
          const {done, value: piece} = await listen(() => reader.read());
          if (done) {
            throw new Setback('connection');
          }
          await takePiece(piece, offset);
          offset += piece.length;
        }
      } finally {
        report();
      }
      if (corruptInARow > 0) {
        throw new Setback('corrupt');
      }
    },
  );
};
