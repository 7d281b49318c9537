// strpos is used instead of LIKE, so no character of the search text is a wildcard.
import { normalizePhone } from '@milepost/rules/fields/phones';
import { normalizeIdentifier, normalizeInput } from '@milepost/rules/text';
import { sql } from 'kysely';

const IDENTIFIER_COLUMNS = [sql`replace(number, '-', '')`, sql`car ->> 'plate'`];
const NAME_COLUMNS = [sql`item ->> 'title'`, sql`shop ->> 'name'`];
const PHONE_COLUMNS = [
  sql`customer_phone`,
  sql`address ->> 'contactPhone'`,
  sql`mailing -> 'sender' ->> 'contactPhone'`,
];

function buildSubstringMatches(columns, searchTerm) {
  return columns.map((column) => sql`strpos(${column}, nullif(${searchTerm}, '')) > 0`);
}

function buildIdentifierMatches(searchText) {
  const identifier = normalizeIdentifier(searchText).replace(/^(#|NO)/, '');
  return buildSubstringMatches(IDENTIFIER_COLUMNS, identifier);
}

// Applied to both sides in SQL, because the result of lower() depends on the database's locale.
function buildNormalizedText(expression) {
  return sql`lower(replace(normalize(${expression}, NFKC), ' ', ''))`;
}

function joinWithOr(conditions) {
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** Builds a condition that matches part of an order's number, plate, title or shop name. */
export function buildCustomerSearch(searchText) {
  const nameMatches = buildSubstringMatches(
    NAME_COLUMNS.map(buildNormalizedText),
    buildNormalizedText(normalizeInput(searchText)),
  );
  return joinWithOr([...buildIdentifierMatches(searchText), ...nameMatches]);
}

/** Builds a condition that matches part of an order's number, plate or phone numbers. */
export function buildMerchantSearch(searchText) {
  const phoneMatches = buildSubstringMatches(PHONE_COLUMNS, normalizePhone(searchText));
  return joinWithOr([...buildIdentifierMatches(searchText), ...phoneMatches]);
}
