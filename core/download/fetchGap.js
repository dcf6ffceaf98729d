import {chunkStart, endOfFirstGap, packEtag} from './chunks.js';
import {Failure, Setback} from './errors.js';
import {exchange} from './exchange.js';

export const PROGRESS_INTERVAL_MS = 250;
// Beyond these limits corruption is systematic, and retries would only cost data.
const MAX_CONSECUTIVE_CORRUPT_CHUNKS = 3;
const MAX_ATTEMPTS_PER_CHUNK = 4;
// After this many 200 responses to a range request, assume that a proxy strips
// Range: accept the full body and skip the bytes already stored.
const MAX_REJECTED_FULL_RESPONSES = 5;

/** Returns the first contiguous missing byte range, which may start inside a partial chunk. */
const findNextGap = ({assembler, getState}) => {
  const {target, missing} = getState();
  const firstIndex = assembler.partial(target)?.index ?? missing[0];
  return {
    firstIndex,
    start: assembler.nextOffset(target, firstIndex),
    end: endOfFirstGap(
      target,
      missing.filter(index => index >= firstIndex),
    ),
  };
};

const createHeaders = (pack, {start, end}) => ({
  Range: `bytes=${start}-${end < pack.sizeBytes ? end - 1 : ''}`,
  'If-Range': packEtag(pack.version),
  // expo/fetch on Android otherwise asks for compression, even with Range.
  'Accept-Encoding': 'identity',
  // An HTTP cache would replay a corrupt chunk and store a second copy of the pack.
  'Cache-Control': 'no-cache, no-store',
});

/** Returns the pack offset of the first body byte. Throws if the body is not `gap`. */
const getBodyOffset = ({status, headers}, pack, gap, counters) => {
  if (status === 200) {
    counters.fullResponses++;
    const isPartialRequest = gap.end - gap.start < pack.sizeBytes;
    if (
      isPartialRequest &&
      counters.fullResponses <= MAX_REJECTED_FULL_RESPONSES
    ) {
      throw new Setback('range');
    }
    return 0;
  }
  const [, start, size] =
    /^bytes (\d+)-\d+\/(\d+)$/.exec(headers.get('Content-Range')) ?? [];
  if (Number(start) !== gap.start || Number(size) !== pack.sizeBytes) {
    throw new Setback('range');
  }
  counters.fullResponses = 0;
  return gap.start;
};

/** Reads return hundreds of times a second, so progress inside a chunk is throttled. */
const createProgressReporter = ({assembler, clock, dispatch}, pack) => {
  let cancelTimer = null;
  const reportProgress = savedChunk => {
    cancelTimer?.();
    cancelTimer = null;
    const partialBytes = assembler.partial(pack)?.filled;
    dispatch({type: 'progressed', savedChunk, partialBytes, at: clock.now()});
  };
  const scheduleReport = () => {
    cancelTimer ??= clock.after(PROGRESS_INTERVAL_MS, () => reportProgress());
  };
  return {reportProgress, scheduleReport};
};

/** Writes chunk `index` if `bytes` match its digest. Returns whether it was written. */
const saveValidChunk = async (
  {files, sha256, counters},
  pack,
  index,
  bytes,
) => {
  const expectedDigest = pack.chunks[index];
  if ((await sha256(bytes)) === expectedDigest) {
    await files.writeChunk(pack, index, bytes);
    return true;
  }
  const attemptCount = (counters.corruptAttempts[expectedDigest] ?? 0) + 1;
  counters.corruptAttempts[expectedDigest] = attemptCount;
  if (attemptCount >= MAX_ATTEMPTS_PER_CHUNK) {
    throw new Failure('corrupt');
  }
  return false;
};

/**
 * Streams one gap to disk. A corrupt chunk stays missing and the stream continues,
 * because closing the connection would discard the bytes in flight.
 */
export const fetchGap = run => {
  const {assembler} = run;
  const pack = run.getState().target;
  const gap = findNextGap(run);
  const {reportProgress, scheduleReport} = createProgressReporter(run, pack);
  let index = gap.firstIndex;
  let consecutiveCorruptCount = 0;
  const isGapFilled = () => chunkStart(pack, index) >= gap.end;

  const consumeBytes = async (bytes, offset) => {
    while (!isGapFilled()) {
      const chunk = assembler.add(pack, index, bytes, offset);
      if (!chunk) {
        return;
      }
      const isSaved = await saveValidChunk(run, pack, index, chunk).finally(
        assembler.clearChunk,
      );
      if (isSaved) {
        consecutiveCorruptCount = 0;
        reportProgress(index);
      } else if (++consecutiveCorruptCount >= MAX_CONSECUTIVE_CORRUPT_CHUNKS) {
        throw new Setback('corrupt');
      }
      index++;
    }
  };

  const readResponse = async (response, withIdleTimeout) => {
    let offset = getBodyOffset(response, pack, gap, run.counters);
    const reader = response.body.getReader();
    run.dispatch({type: 'connected'});
    try {
      while (!isGapFilled()) {
        scheduleReport();
        const {done, value} = await withIdleTimeout(() => reader.read());
        if (done) {
          throw new Setback('connection');
        }
        await consumeBytes(value, offset);
        offset += value.length;
      }
    } finally {
      reportProgress();
    }
    if (consecutiveCorruptCount > 0) {
      throw new Setback('corrupt');
    }
  };

  return exchange(run, pack.url, createHeaders(pack, gap), readResponse);
};
