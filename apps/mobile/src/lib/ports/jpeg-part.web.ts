import type * as Phone from './jpeg-part';

export const jpegPart: typeof Phone.jpegPart = (jpeg, name) =>
  new File([new Uint8Array(jpeg)], name, { type: 'image/jpeg' });
