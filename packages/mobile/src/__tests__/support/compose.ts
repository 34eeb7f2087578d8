// API mocks and user steps for the tests of Compose.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { CITY_CENTER } from './factories';
import { mockPostApi } from './postApi';
import {
  advanceTime,
  api,
  listRequests,
  pressControl,
  renderApp,
  triggerEvent,
  typeText,
} from './testApp';

export function mockPreview(fields = {}) {
  api.onGet('/post-preview').reply(200, {
    display_position: CITY_CENTER,
    similar_posts: [],
    ...fields,
  });
}

export function mockComposeApi() {
  mockPostApi(api);
}

export async function openCompose() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Post' })[0]);
  await advanceTime();
}

/** Renders the app, opens Compose and sets the category and title. */
export async function startPost(categoryLabel = 'Deal', appOptions) {
  await renderApp(appOptions);
  await openCompose();
  await pressControl(categoryLabel, 'radio');
  await typeText('Title', 'Half-price espresso');
}

export async function changeCategory(label) {
  await pressControl(/Change$/);
  await pressControl(label, 'radio');
}

export async function addPhoto() {
  await pressControl('Add photo');
  await pressControl('Choose from library');
}

export function confirmPicker(timestamp) {
  return triggerEvent(() =>
    screen.getByTestId('date-time-picker').props.onConfirm(new Date(timestamp))
  );
}

export async function pickTime(optionName, timestamp) {
  await pressControl(/^When/);
  await pressControl(optionName);
  await confirmPicker(timestamp);
}

export function dragPin({ lat, lng }) {
  return triggerEvent(() =>
    screen.getByLabelText('Pin').props.onDragEnd({
      nativeEvent: { coordinate: { latitude: lat, longitude: lng } },
    })
  );
}

export function getLastPostRequest() {
  return listRequests('post', '/posts').at(-1)?.body;
}

export function listUploadIds() {
  return listRequests('post', '/photos').map(({ body }) => body.get('id'));
}

export async function readStoredDraftJson() {
  const keys = await AsyncStorage.getAllKeys();
  const draftKey = keys.find(key => key.endsWith('/post-draft'));
  return draftKey ? AsyncStorage.getItem(draftKey) : null;
}
