import dotenv from 'dotenv';
import { z } from 'zod';

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be a comma-separated list of IP addresses or CIDR ranges',
);

const SETTING_SCHEMAS = {
  DATABASE_URL: z.string('is required: set it to the address of PostgreSQL'),
  SMS_MODULE: z.string('is required: set it to the path of the module that sends SMS codes'),
  MEDIA_DIR: z.string().default('media'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
};

/** Adds the variables of the working directory's .env file to `process.env`. */
export function loadEnvironmentFile() {
  dotenv.config({ quiet: true });
}

/** Returns the settings in `settingNames`. Throws an error that names each missing or invalid one. */
export function readSettings(settingNames = Object.keys(SETTING_SCHEMAS)) {
  loadEnvironmentFile();
  const settings = {};
  const errorMessages = [];
  for (const name of settingNames) {
    const result = SETTING_SCHEMAS[name].safeParse(process.env[name]?.trim() || undefined);
    if (result.success) settings[name] = result.data;
    else errorMessages.push(`${name} ${result.error.issues[0].message}`);
  }
  if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'));
  return settings;
}
