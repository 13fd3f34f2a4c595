import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { refusalOf } from '../../http/refusal';

export const collectionParams = z.object({
  collectionId: z.string().describe('reports, landslides, watchlist or areas'),
});

/** Strict, as the standard asks. */
export const plainQuery = z.strictObject({
  f: z.enum(['json', 'geojson'], 'The only format is json.').optional(),
  api_key: z.string().optional(),
});

/** The standard answers a bad parameter with 400, where the rest of the API says 422. */
export const validatorCompiler: FastifySchemaCompiler<unknown> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const parsed = (schema as z.ZodType).safeParse(input);
    return parsed.success
      ? { value: parsed.data }
      : { error: refusalOf(parsed.error, httpPart, 'bad_request') };
  };
