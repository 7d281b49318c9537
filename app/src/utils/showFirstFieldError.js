import { getFieldLabel } from '@milepost/rules/messages';
import { i18n } from '../locales/i18n';
import { joinDetails } from './formatValues';
import { showErrorToast } from './toasts';

/** The `onInvalid` handler of a long form, whose invalid field may be scrolled out of view. */
export function showFirstFieldError(errors) {
  const [[fieldName, { message }]] = Object.entries(errors);
  showErrorToast(joinDetails(getFieldLabel(fieldName, i18n.language), message));
}
