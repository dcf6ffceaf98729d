export const createAudioClip = bytes => {
  const uri = URL.createObjectURL(new Blob([bytes], {type: 'audio/mpeg'}));
  return {uri, release: () => URL.revokeObjectURL(uri)};
};
