import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeIssue } from '@milepost/rules/issues';

/** Returns the English message of the first issue, or undefined when `input` is valid. */
export function getValidationMessage(schema, input) {
  const { error } = schema.safeParse(input, { reportInput: true });
  return error && describeIssue(error.issues[0], 'en');
}

/** Defines one test for each `[input, expectedValue]` of `cases`. */
export function testValidInputs(fieldName, schema, cases) {
  for (const [input, expectedValue] of cases) {
    test(`${fieldName} ${JSON.stringify(input)} parses to ${JSON.stringify(expectedValue)}`, () => {
      assert.deepEqual(schema.parse(input), expectedValue);
    });
  }
}

/** Defines one test for each `[input, messagePattern]` of `cases`. */
export function testInvalidInputs(fieldName, schema, cases) {
  for (const [input, messagePattern] of cases) {
    test(`${fieldName} ${JSON.stringify(input)} is refused with ${messagePattern}`, () => {
      assert.match(getValidationMessage(schema, input), messagePattern);
    });
  }
}
