import { ROLES } from '@milepost/rules/enums';
import { z } from 'zod';
import { timestampSchema } from '../http/commonSchemas.js';

export const userResponse = z.object({
  id: z.string(),
  phone: z.string(),
  roles: z.array(z.enum(ROLES)),
  createdAt: timestampSchema,
});

export const sessionResponse = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userResponse,
});

export const administratorSessionResponse = z.object({ accessToken: z.string() });

export const codeRequestResponse = z.object({
  resendAfterSeconds: z.int(),
  expiresInSeconds: z.int(),
});
