import { LIMITS } from '@landslide/domain';
import type { FastifyRequest } from 'fastify';
import { codeOf } from '../error-code';
import { invalidFields, Refusal } from '../http/refusal';

const FORM_OVERHEAD_BYTES = 64 * 1024;
const FORM_LIMITS = { fileSize: LIMITS.photoMaxBytes, files: 1, fields: 20, fieldSize: 1024, parts: 21 };

const tooLarge = () => new Refusal('too_large', 'A photo must be 5 MB or less.');

async function readFile(request: FastifyRequest): Promise<Buffer | null> {
  try {
    const part = await request.file({ limits: FORM_LIMITS, isPartAFile: (field) => field === 'file' });
    return (await part?.toBuffer()) ?? null;
  } catch (error) {
    if (codeOf(error) === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    throw new Refusal('bad_request', 'The multipart body is malformed or cut short.');
  }
}

/** The content of the multipart field `file`. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart())
    throw new Refusal('unsupported_media', 'Send the photo as multipart/form-data, in the field "file".');
  if (Number(request.headers['content-length']) > LIMITS.photoMaxBytes + FORM_OVERHEAD_BYTES)
    throw tooLarge();
  const bytes = await readFile(request);
  if (!bytes) throw invalidFields({ file: 'required' });
  return bytes;
}
