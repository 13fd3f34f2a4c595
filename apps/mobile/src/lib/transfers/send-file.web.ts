import { TRANSFER_TIMEOUT_MS } from './route';
import type * as Phone from './send-file';

export const sendFile: typeof Phone.sendFile = async ({ method, url, headers, fileUri, onProgress }) => {
  const body = await (await fetch(fileUri)).blob();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.timeout = TRANSFER_TIMEOUT_MS;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / Math.max(1, total));
    request.onloadend = () => {
      if (request.status === 0) reject(new Error('The upload got no answer.'));
      else resolve({ status: request.status, body: request.responseText });
    };
    request.send(body);
  });
};
