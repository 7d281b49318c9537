import { LANGUAGES } from '@milepost/rules/enums';
import Negotiator from 'negotiator';

export function getRequestLanguage(request) {
  return new Negotiator(request.raw).language(LANGUAGES) ?? 'en';
}
