import { createRequire } from 'node:module';

/** Run this with `process.execPath`, which needs no shell on any operating system. */
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Stops the Expo CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
