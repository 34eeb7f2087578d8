// Locators for the parts of the app that several tests use.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens under the current one stay mounted, so hidden matches are skipped. */
export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getCard(page, post) {
  return page.getByTestId(`post-card-${post.id}`).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function getEmptyFeedTitle(page) {
  return getText(page, 'Nothing posted within 3 km yet');
}
