import { accountFieldLabels, accountMessages } from './messages/account.js';
import { addressFieldLabels, addressMessages } from './messages/address.js';
import { carFieldLabels, carMessages } from './messages/car.js';
import { catalogFieldLabels, catalogMessages } from './messages/catalog.js';
import { commonMessages } from './messages/common.js';
import { favoriteFieldLabels, favoriteMessages } from './messages/favorite.js';
import { mediaFieldLabels, mediaMessages } from './messages/media.js';
import { newsFieldLabels, newsMessages } from './messages/news.js';
import { orderFieldLabels, orderMessages } from './messages/order.js';
import { shopFieldLabels, shopMessages } from './messages/shop.js';
import { validationMessages } from './messages/validation.js';

/** Message code → `{ en, zh, status? }`. A code with an HTTP `status` is an API error code. */
export const MESSAGES = {
  ...commonMessages,
  ...validationMessages,
  ...accountMessages,
  ...addressMessages,
  ...carMessages,
  ...catalogMessages,
  ...favoriteMessages,
  ...mediaMessages,
  ...newsMessages,
  ...orderMessages,
  ...shopMessages,
};

/** Request field name → `{ en, zh }`, for messages that name the invalid field. */
export const FIELD_LABELS = {
  ...accountFieldLabels,
  ...addressFieldLabels,
  ...carFieldLabels,
  ...catalogFieldLabels,
  ...favoriteFieldLabels,
  ...mediaFieldLabels,
  ...newsFieldLabels,
  ...orderFieldLabels,
  ...shopFieldLabels,
};

/** Returns the message for `code` in `language`, with each {placeholder} replaced from `params`. */
export function formatMessage(code, language, params = {}) {
  return MESSAGES[code][language].replace(/\{(\w+)\}/g, (_placeholder, name) => params[name]);
}

export function getFieldLabel(fieldName, language) {
  return FIELD_LABELS[fieldName]?.[language] ?? fieldName;
}
