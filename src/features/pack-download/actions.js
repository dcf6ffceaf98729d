import {confirm} from '../../store/confirm.js';
import {showToast} from '../../store/toast.js';
import {formatSize, sizeOf} from './amounts.js';
import {downloader} from './downloader.js';

const askAboutMobileData = pack => {
  const amount = sizeOf(pack)
    ? formatSize(sizeOf(pack) - pack.downloadedBytes)
    : 'a large file';
  return confirm({
    title: 'Use mobile data?',
    message: `You're not on Wi-Fi, and there is ${amount} to download.`,
    confirmTitle: 'Download now',
    cancelTitle: 'Wait for Wi-Fi',
  });
};

/** Starts, resumes, retries or updates. On a metered network it asks first; if declined, it waits for Wi-Fi. */
export const startDownload = async () => {
  const pack = downloader.store.getState();
  const mustAsk = pack.conditions.metered && !pack.allowsMetered;
  await downloader.startDownload({
    allowsMetered: mustAsk && (await askAboutMobileData(pack)),
  });
};

export const allowMobileData = () =>
  downloader.startDownload({allowsMetered: true});

export const pauseDownload = () => downloader.pauseDownload();

export const cancelDownload = async () => {
  const {downloadedBytes} = downloader.store.getState();
  const agreed =
    downloadedBytes === 0 ||
    (await confirm({
      title: 'Cancel the download?',
      message: `The ${formatSize(downloadedBytes)} downloaded so far will be deleted.`,
      confirmTitle: 'Discard it',
      cancelTitle: 'Keep it',
      danger: true,
    }));
  if (agreed) {
    await downloader.cancelDownload();
  }
};

export const deletePack = async () => {
  const {installed, downloadedBytes} = downloader.store.getState();
  const agreed = await confirm({
    title: 'Delete the dictionary pack?',
    message: `This frees ${formatSize(installed.sizeBytes + downloadedBytes)}. Lookup and audio will need a connection until you download it again. Your words and reviews stay.`,
    confirmTitle: 'Delete',
    danger: true,
  });
  if (agreed) {
    await downloader.deletePack();
    showToast('Dictionary pack deleted');
  }
};
