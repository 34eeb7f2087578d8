// These tests fail without patches/@shopify+flash-list.

import { measureItemLayout } from '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CardList } from '../CardList';

function createList(rows) {
  return (
    <CardList
      testID="list"
      data={rows}
      keyExtractor={row => row}
      getItemType={row => (row === 'heading' ? 'heading' : 'card')}
      renderItem={({ item }) => <Text testID="row">{item}</Text>}
      isRefreshing={false}
    />
  );
}

/** Mounts all `rows`, then enlarges them so that only the first 3 are in range. */
async function renderList(rows) {
  // FlashList's jestSetup creates this mock.
  measureItemLayout.mockReturnValue({ width: 400, height: 100 });
  render(createList(rows));
  measureItemLayout.mockReturnValue({ width: 400, height: 500 });
  await act(() => jest.runAllTimersAsync());
}

beforeEach(() => jest.useFakeTimers());

it('reports no error after a heading and an off-screen row are removed', async () => {
  await renderList(['heading', 'a', 'b', 'c', 'd', 'e']);
  // React retries a render that throws, and reports the error globally.
  const errors = [];
  process.once('uncaughtException', error => errors.push(error.cause));

  screen.rerender(createList(['a', 'b', 'c', 'e']));

  expect(errors).toEqual([]);
});

it('renders each row once after an off-screen row moves up and others are removed', async () => {
  await renderList(['a', 'b', 'c', 'd', 'e']);

  screen.rerender(createList(['d', 'a', 'b', 'e']));

  const texts = screen.getAllByTestId('row').map(row => row.children[0]);
  expect(texts.sort()).toEqual(['a', 'b', 'd', 'e']);
});
