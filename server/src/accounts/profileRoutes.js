import {
  addRoleSchema,
  changePasswordSchema,
  deleteAccountSchema,
} from '@milepost/rules/schemas/account';
import { noContentSchema } from '../http/commonSchemas.js';
import { deleteAccount } from './deleteAccount.js';
import { changePassword } from './passwordChanges.js';
import { userResponse } from './responses.js';
import { addRole, getUser } from './users.js';

const tags = ['Accounts'];
const config = { access: 'user' };

export function registerProfileRoutes(api, context) {
  api.get('/me', {
    config,
    schema: { summary: 'Get this account', tags, response: { 200: userResponse } },
    handler: (request) => getUser(context, request.actor.userId),
  });

  api.post('/me/roles', {
    config,
    schema: {
      summary: 'Add a role to this account',
      tags,
      body: addRoleSchema,
      response: { 200: userResponse },
    },
    handler: (request) => addRole(context, request.actor.userId, request.body.role),
  });

  api.post('/me/password', {
    config,
    schema: {
      summary: 'Change the password, and end every other session',
      tags,
      body: changePasswordSchema,
      response: { 204: noContentSchema },
    },
    handler: async (request, reply) => {
      await changePassword(context, request.actor, { ...request.body, ipAddress: request.ip });
      return reply.status(204).send();
    },
  });

  api.delete('/me', {
    config,
    schema: {
      summary: 'Delete this account and its personal details',
      tags,
      body: deleteAccountSchema,
      response: { 204: noContentSchema },
    },
    handler: async (request, reply) => {
      await deleteAccount(context, request.actor, { ...request.body, ipAddress: request.ip });
      return reply.status(204).send();
    },
  });
}
