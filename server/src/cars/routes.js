import { carSchema, carUpdateSchema } from '@milepost/rules/schemas/car';
import { idParamsSchema, noContentSchema } from '../http/commonSchemas.js';
import { definePage, pageQuerySchema } from '../http/pagination.js';
import { createCar, deleteCar, getCar, listCars, updateCar } from './cars.js';
import { registerHistoryRoutes } from './historyRoutes.js';
import { carResponse } from './responses.js';

export function registerCarRoutes(api, context) {
  api.get(
    '/cars',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'List my cars, oldest first',
        tags: ['Cars'],
        querystring: pageQuerySchema,
        response: { 200: definePage(carResponse) },
      },
    },
    ({ actor, query }) => listCars(context, actor.userId, query),
  );

  api.post(
    '/cars',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Add a car',
        tags: ['Cars'],
        body: carSchema,
        response: { 201: carResponse },
      },
    },
    async ({ actor, body }, reply) =>
      reply.status(201).send(await createCar(context, actor.userId, body)),
  );

  api.get(
    '/cars/:id',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Read a car',
        tags: ['Cars'],
        params: idParamsSchema,
        response: { 200: carResponse },
      },
    },
    ({ actor, params }) => getCar(context, actor.userId, params.id),
  );

  api.patch(
    '/cars/:id',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Edit a car, its mileage or its reminders, or make it the default',
        tags: ['Cars'],
        params: idParamsSchema,
        body: carUpdateSchema,
        response: { 200: carResponse },
      },
    },
    ({ actor, params, body }) => updateCar(context, actor.userId, params.id, body),
  );

  api.delete(
    '/cars/:id',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Delete a car and its history',
        tags: ['Cars'],
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteCar(context, actor.userId, params.id);
      return reply.status(204).send();
    },
  );

  registerHistoryRoutes(api, context);
}
