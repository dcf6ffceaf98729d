// axios sends through React Native's XMLHttpRequest, which reads the file itself.
export const jpegFormPart = async uri => ({
  uri,
  name: 'image.jpg',
  type: 'image/jpeg',
});
