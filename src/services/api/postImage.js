import {outside} from '../../config/outside.js';
import {http} from '../http/index.js';

/** Uploads the JPEG at `uri` to `path` as the multipart field `image`. Returns the response body. */
export const postImage = async (path, uri, config) => {
  const form = new FormData();
  form.append('image', await outside.platform.jpegFormPart(uri));
  return (await http.post(path, form, config)).data;
};
