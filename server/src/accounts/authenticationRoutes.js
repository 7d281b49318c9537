import {
  administratorSignInSchema,
  codeRequestSchema,
  refreshSessionSchema,
  registerSchema,
  resetPasswordSchema,
  signInSchema,
} from '@milepost/rules/schemas/account';
import { noContentSchema } from '../http/commonSchemas.js';
import { signInAdministrator } from './administrators.js';
import { registerUser, signInUser } from './authentication.js';
import { resetPassword } from './passwordChanges.js';
import { administratorSessionResponse, codeRequestResponse, sessionResponse } from './responses.js';
import { refreshSession, revokeSession } from './sessions.js';
import { sendSmsCode } from './smsCodes.js';

const tags = ['Accounts'];
const config = { access: 'public' };

export function registerAuthenticationRoutes(api, context) {
  api.post('/auth/codes', {
    config,
    schema: {
      summary: 'Send an SMS code',
      tags,
      body: codeRequestSchema,
      response: { 200: codeRequestResponse },
    },
    handler: (request) => sendSmsCode(context, { ...request.body, ipAddress: request.ip }),
  });

  api.post('/auth/register', {
    config,
    schema: {
      summary: 'Create an account and sign in',
      tags,
      body: registerSchema,
      response: { 201: sessionResponse },
    },
    handler: async (request, reply) =>
      reply.status(201).send(await registerUser(context, request.body)),
  });

  api.post('/auth/sign-in', {
    config,
    schema: {
      summary: 'Sign in with a phone number and password',
      tags,
      body: signInSchema,
      response: { 200: sessionResponse },
    },
    handler: (request) => signInUser(context, { ...request.body, ipAddress: request.ip }),
  });

  api.post('/auth/refresh', {
    config,
    schema: {
      summary: 'Get a new access token and extend the session',
      tags,
      body: refreshSessionSchema,
      response: { 200: sessionResponse },
    },
    handler: (request) => refreshSession(context, request.body.refreshToken),
  });

  api.post('/auth/sign-out', {
    config: { access: 'authenticated' },
    schema: { summary: 'End this session', tags, response: { 204: noContentSchema } },
    handler: async (request, reply) => {
      await revokeSession(context, request.actor.sessionId);
      return reply.status(204).send();
    },
  });

  api.post('/auth/reset-password', {
    config,
    schema: {
      summary: 'Set a new password with an SMS code, and end every session',
      tags,
      body: resetPasswordSchema,
      response: { 204: noContentSchema },
    },
    handler: async (request, reply) => {
      await resetPassword(context, request.body);
      return reply.status(204).send();
    },
  });

  api.post('/admin/sign-in', {
    config,
    schema: {
      summary: 'Sign in as an administrator',
      tags,
      body: administratorSignInSchema,
      response: { 200: administratorSessionResponse },
    },
    handler: (request) => signInAdministrator(context, { ...request.body, ipAddress: request.ip }),
  });
}
