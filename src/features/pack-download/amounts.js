const MEGABYTE = 1_000_000;
const NO_BREAK_SPACE = '\u00a0';

const inMegabytes = bytes => (bytes / MEGABYTE).toFixed(1);

export const formatSize = bytes => `${inMegabytes(bytes)} MB`;

/** Rounded up, so that freeing this much is enough. */
export const formatSpace = bytes =>
  `${Math.ceil(bytes / MEGABYTE)}${NO_BREAK_SPACE}MB`;

export const formatSpeed = bytesPerSecond => {
  const kilobytes = Math.ceil(bytesPerSecond / 1000);
  return kilobytes < 1000
    ? `${kilobytes} kB/s`
    : `${formatSize(bytesPerSecond)}/s`;
};

export const formatDuration = exactSeconds => {
  const seconds = Math.max(1, Math.ceil(exactSeconds));
  if (seconds < 60) {
    return `${seconds} s`;
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 90 ? `${minutes} min` : `${Math.round(minutes / 60)} h`;
};

/** The size of the pack being fetched or offered; undefined until the server has said. */
export const sizeOf = ({target, latest}) => (target ?? latest)?.sizeBytes;

export const shareOf = pack =>
  pack.target ? pack.downloadedBytes / sizeOf(pack) : 0;

/** Rounded down, so that 100% means every byte. */
export const formatPercent = pack =>
  `${pack.target ? Math.floor((pack.downloadedBytes * 100) / sizeOf(pack)) : 0}%`;

export const formatProgress = pack =>
  sizeOf(pack)
    ? `${inMegabytes(pack.downloadedBytes)} of ${formatSize(sizeOf(pack))}`
    : '';
