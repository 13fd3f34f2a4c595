import type { FastifyRequest } from 'fastify';

function authorization(request: FastifyRequest, scheme: 'bearer' | 'basic'): string | undefined {
  const [named, value] = request.headers.authorization?.split(/ +/, 2) ?? [];
  return named?.toLowerCase() === scheme ? value : undefined;
}

export const bearerOf = (request: FastifyRequest) => authorization(request, 'bearer');

/** A feed key sent as a Basic password, under any user name, or as `?api_key=`. */
export function looseKeyOf(request: FastifyRequest): string | undefined {
  const basic = authorization(request, 'basic');
  if (basic) return Buffer.from(basic, 'base64').toString().split(':').at(-1);
  const { api_key } = request.query as { api_key?: unknown };
  return typeof api_key === 'string' ? api_key : undefined;
}
