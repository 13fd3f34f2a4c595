import { z } from 'zod';
import { failsWith } from '../common/problems';
import { emailSchema, userSchema } from './user';

const TOKEN_MAX_CHARS = 2000;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeEntrySchema = z.object({
  email: emailSchema,
  code: z
    .string(failsWith('code_format'))
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, failsWith('code_format')),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(TOKEN_MAX_CHARS) });

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: userSchema });
export type SignedIn = z.output<typeof signedInSchema>;
