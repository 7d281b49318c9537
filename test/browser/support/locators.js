// Inactive tabs and screens stay mounted under aria-hidden. Role locators skip them; the text and
// test ID locators here do the same.
function restrictToActiveScreen(page, locator) {
  return locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

export function getText(page, text, { exact = false } = {}) {
  return restrictToActiveScreen(page, page.getByText(text, { exact }));
}

export function getByTestId(page, testId) {
  return restrictToActiveScreen(page, page.getByTestId(testId));
}

/** A string `name` must match exactly; use a RegExp for a card, whose name is all of its text. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getInput(scope, label) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

/** Returns the open sheet or confirm dialog. */
export function getDialog(page) {
  return page.getByRole('dialog');
}

export function getToast(page) {
  return page.getByTestId('toast').last();
}

export function getBottomTab(page, name) {
  return page.getByTestId('tab-bar').getByRole('tab', { name: new RegExp(`^${name}`) });
}
