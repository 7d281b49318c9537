import { formatRegion } from '@milepost/rules/regions';
import { addressSchema, addressUpdateSchema } from '@milepost/rules/schemas/address';
import { idParamsSchema, noContentSchema } from '../http/commonSchemas.js';
import { definePage, pageQuerySchema } from '../http/pagination.js';
import { getRequestLanguage } from '../http/language.js';
import {
  createAddress,
  deleteAddress,
  getAddress,
  listAddresses,
  updateAddress,
} from './addresses.js';
import { addressResponse } from './responses.js';

const config = { access: 'customer' };
const tags = ['Addresses'];

function addRegion(address, request) {
  return { ...address, region: formatRegion(address.regionCode, getRequestLanguage(request)) };
}

export function registerAddressRoutes(api, context) {
  api.get(
    '/addresses',
    {
      config,
      schema: {
        summary: 'List my addresses, oldest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: definePage(addressResponse) },
      },
    },
    async (request) => {
      const page = await listAddresses(context, request.actor.userId, request.query);
      return { ...page, items: page.items.map((address) => addRegion(address, request)) };
    },
  );

  api.post(
    '/addresses',
    {
      config,
      schema: {
        summary: 'Add an address',
        tags,
        body: addressSchema,
        response: { 201: addressResponse },
      },
    },
    async (request, reply) => {
      const address = await createAddress(context, request.actor.userId, request.body);
      return reply.status(201).send(addRegion(address, request));
    },
  );

  api.get(
    '/addresses/:id',
    {
      config,
      schema: {
        summary: 'Read an address',
        tags,
        params: idParamsSchema,
        response: { 200: addressResponse },
      },
    },
    async (request) => {
      const address = await getAddress(context, request.actor.userId, request.params.id);
      return addRegion(address, request);
    },
  );

  api.patch(
    '/addresses/:id',
    {
      config,
      schema: {
        summary: 'Edit an address or make it the default',
        tags,
        params: idParamsSchema,
        body: addressUpdateSchema,
        response: { 200: addressResponse },
      },
    },
    async (request) => {
      const { actor, params, body } = request;
      return addRegion(await updateAddress(context, actor.userId, params.id, body), request);
    },
  );

  api.delete(
    '/addresses/:id',
    {
      config,
      schema: {
        summary: 'Delete an address',
        tags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteAddress(context, actor.userId, params.id);
      return reply.status(204).send();
    },
  );
}
