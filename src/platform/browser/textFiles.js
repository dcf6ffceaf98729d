import {pickFile} from '../pickFile.js';

const DOWNLOAD_START_MS = 60_000;

export const textFiles = {
  pick: async () => {
    const picked = await pickFile();
    return (
      picked && {size: picked.size, readBytes: () => picked.file.arrayBuffer()}
    );
  },

  share: async (name, text) => {
    const blob = new Blob([text], {type: 'text/plain;charset=utf-8'});
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), {href, download: name}).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
