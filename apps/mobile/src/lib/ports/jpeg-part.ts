/**
 * A multipart file part. React Native cannot make a Blob from bytes, and expo/fetch throws on the usual
 * `{ uri }` part; what it reads from a part is `name`, `type` and `bytes()`.
 */
export function jpegPart(jpeg: Uint8Array, name: string): Blob {
  const part: Pick<File, 'name' | 'type' | 'bytes'> = {
    name,
    type: 'image/jpeg',
    bytes: () => Promise.resolve(new Uint8Array(jpeg)),
  };
  return part as File;
}
