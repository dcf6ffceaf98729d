import sharp from 'sharp';

/** Returns a sharp pipeline for a single-colour image. */
export const createSolidImage = (width, height, background = 'coral') =>
  sharp({create: {width, height, channels: 3, background}});

export const createImageForm = imageBytes => {
  const form = new FormData();
  form.append(
    'image',
    new Blob([imageBytes], {type: 'image/jpeg'}),
    'image.jpg',
  );
  return form;
};
