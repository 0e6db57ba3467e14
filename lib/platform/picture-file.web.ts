import type * as Phone from './picture-file';

/** The image manipulator would encode the whole picture as a PNG just to tell its size. */
export const measurePicture: typeof Phone.measurePicture = async (uri) => {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return { width: image.naturalWidth, height: image.naturalHeight };
};

export const discardPicture: typeof Phone.discardPicture = (uri) => URL.revokeObjectURL(uri);
