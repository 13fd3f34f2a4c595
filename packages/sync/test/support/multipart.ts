import type { HttpRequest } from '../../src';

const BOUNDARY = 'field-photo-7d1c0a5e9b3f4c62';
const OPENING = Buffer.from(
  `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n` +
    'Content-Type: image/jpeg\r\n\r\n',
);
const CLOSING = Buffer.from(`\r\n--${BOUNDARY}--\r\n`);

/** The headers and bytes that a request has on the wire. */
export function encodeRequest({ headers, body }: HttpRequest) {
  if (typeof body !== 'object')
    return { headers, payload: body === undefined ? undefined : Buffer.from(body) };
  return {
    headers: { ...headers, 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
    payload: Buffer.concat([OPENING, body.jpeg, CLOSING]),
  };
}
