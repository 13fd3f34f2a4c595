import { photoPath } from '@landslide/domain';
import { multipartOf } from './factories';

/** Sends a photo, or a piece of one, to a real server. */
export function postPhoto(
  serverUrl: string,
  token: string,
  address: [reportId: string, photoId: string],
  bytes: Uint8Array,
  offset?: number,
) {
  const { headers, payload } = multipartOf(bytes);
  const url = serverUrl + photoPath(...address) + (offset === undefined ? '' : `?offset=${offset}`);
  return fetch(url, {
    method: 'POST',
    headers: { ...headers, authorization: `Bearer ${token}` },
    body: payload,
  });
}
