import { idSchema } from '@milepost/rules/fields/identifiers';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });

/** A Date in a response; it is serialized as an ISO 8601 string. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** A China date (YYYY-MM-DD) in a response. */
export const chinaDateSchema = z.string().meta({ format: 'date' });

export const noContentSchema = z.null().describe('No content');
