import multipart from '@fastify/multipart';
import { DAY_MS, HOUR_MS, idSchema, LIMITS, photoStoredSchema, pieceStoredSchema } from '@landslide/domain';
import { z } from 'zod';
import { userOf } from '../auth/access';
import type { Subject } from '../http/subject';
import { sweepPieces } from './pieces';

import { receivePhoto } from './receive';
import { keyFor, showPhoto, showThumbnail } from './show';
import { sweepFiles } from './sweep-files';
import { uploadReader } from './uploads';

const PATH = '/reports/:id/photos/:photoId';
const params = z.object({ id: idSchema, photoId: idSchema });
const offsetSchema = z.coerce.number().int().min(0).max(LIMITS.photoMaxBytes);

const VIEWS = [
  { path: PATH, summary: 'A photo, upright and without metadata', show: showPhoto },
  { path: `${PATH}/thumbnail`, summary: "A photo's thumbnail", show: showThumbnail },
];

/** `Vary` keeps a shared browser from showing one person's cached photo to the next. */
const PHOTO_HEADERS = {
  'content-type': 'image/jpeg',
  'cache-control': 'private, max-age=86400',
  vary: 'authorization',
};

export const photos: Subject = async (app, context) => {
  await app.register(multipart);
  const withUpload = uploadReader();

  app.post(
    PATH,
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Upload a JPEG, or a piece of one, as the multipart field "file"',
        consumes: ['multipart/form-data'],
        params,
        querystring: z.object({ offset: offsetSchema.optional().describe('Where this piece begins') }),
        response: { 200: photoStoredSchema, 202: pieceStoredSchema },
      },
    },
    async (request, reply) => {
      const { id: reportId, photoId } = request.params;
      const delivery = { sender: userOf(request), reportId, photoId, offset: request.query.offset };
      const outcome = await withUpload(reply, (bytes) => receivePhoto(context, { ...delivery, bytes }));
      reply.code('received' in outcome ? 202 : 200);
      return outcome;
    },
  );

  for (const { path, summary, show } of VIEWS) {
    const schema = { summary, params, produces: ['image/jpeg'] };
    app.get(path, { config: { access: 'photo-reader' }, schema }, async (request, reply) => {
      const { id: reportId, photoId } = request.params;
      const picture = await show(context, await keyFor(context, request.caller, { reportId, photoId }));
      return reply.headers(PHOTO_HEADERS).send(picture);
    });
  }

  context.jobs.add({ name: 'piece-sweep', everyMs: HOUR_MS, run: () => sweepPieces(context) });
  context.jobs.add({ name: 'file-sweep', everyMs: DAY_MS, run: (signal) => sweepFiles(context, signal) });
};
