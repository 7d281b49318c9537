import { getFieldLabel } from '@milepost/rules/messages';
import { i18n } from '../locales/i18n';
import { joinDetails } from './formatValues';
import { showErrorToast } from './toasts';

/** Names the first invalid field, in the order of `form`'s values: it may be scrolled out of view. */
export function showFirstFieldError(form, errors) {
  const fieldName = Object.keys(form.getValues()).find((name) => name in errors);
  const { message } = errors[fieldName];
  showErrorToast(joinDetails(getFieldLabel(fieldName, i18n.language), message));
}
