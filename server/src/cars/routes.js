import { carSchema, carUpdateSchema } from '@milepost/rules/schemas/car';
import { idParamsSchema, noContentSchema } from '../http/commonSchemas.js';
import { definePage, pageQuerySchema } from '../http/pagination.js';
import { createCar, deleteCar, getCar, listCars, updateCar } from './cars.js';
import { registerHistoryRoutes } from './historyRoutes.js';
import { carResponse } from './responses.js';

const config = { access: 'customer' };
const tags = ['Cars'];

export function registerCarRoutes(api, context) {
  api.get(
    '/cars',
    {
      config,
      schema: {
        summary: 'List my cars, oldest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: definePage(carResponse) },
      },
    },
    ({ actor, query }) => listCars(context, actor.userId, query),
  );

  api.post(
    '/cars',
    {
      config,
      schema: {
        summary: 'Add a car',
        tags,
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
      config,
      schema: {
        summary: 'Read a car',
        tags,
        params: idParamsSchema,
        response: { 200: carResponse },
      },
    },
    ({ actor, params }) => getCar(context, actor.userId, params.id),
  );

  api.patch(
    '/cars/:id',
    {
      config,
      schema: {
        summary: 'Edit a car, its mileage or its reminders, or make it the default',
        tags,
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
      config,
      schema: {
        summary: 'Delete a car and its history',
        tags,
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
