import AsyncStorage from '@react-native-async-storage/async-storage';
import MockAdapter from 'axios-mock-adapter';
import {
  CITY_CENTER,
  createErrorBody,
} from '../../../__tests__/support/factories';
import {
  listStoredTitles,
  losePostResponse,
  mockPostApi,
  storedPosts,
  storePostRequest,
} from '../../../__tests__/support/postApi';
import { apiClient } from '../../api/apiClient';
import { readDraft } from '../../storage/postDraft';
import { addPhotos, setDraftValues, updatePhoto } from '../draftPhotos';
import {
  getDraft,
  initializeDraftStore,
  loadDraft,
  updateDraft,
} from '../draftStore';
import {
  publishDraft,
  publishDraftAsEdit,
  publishDraftAsNew,
} from '../publishDraft';

const USER_ID = 'user-id';
const api = new MockAdapter(apiClient);
const photoService = {
  importPhoto: async uri => uri,
  deletePhoto: jest.fn(),
  appendPhotoPart: async () => {},
};

function changeValues(changes) {
  setDraftValues({ ...getDraft().values, ...changes });
}

function runPublish(publish = publishDraft) {
  return publish(getDraft(), new AbortController().signal);
}

function countUploads() {
  return api.history.post.filter(({ url }) => url === '/photos').length;
}

async function failPublish(sendResponse) {
  api.onPost('/posts').reply(sendResponse);
  await runPublish().catch(() => null);
  api.onPost('/posts').reply(storePostRequest);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  api.reset();
  mockPostApi(api);
  initializeDraftStore(photoService);
  await loadDraft(USER_ID);
  changeValues({ category: 'deal', title: 'Half-price espresso' });
  await updateDraft({ pinPosition: CITY_CENTER });
});

describe('an unsent draft', () => {
  it('is published with its pin', async () => {
    expect(await runPublish()).toMatchObject({
      outcome: 'published',
      post: { title: 'Half-price espresso', lat: 41.908, lng: -87.677 },
    });
  });

  it('is removed from storage once published', async () => {
    await runPublish();

    expect(await readDraft(USER_ID)).toBeNull();
  });

  it('is stored as unconfirmed during the request', async () => {
    let storedDraft;
    api.onPost('/posts').reply(async request => {
      storedDraft = await readDraft(USER_ID);
      return storePostRequest(request);
    });

    await runPublish();

    expect(storedDraft.status).toBe('unconfirmed');
  });

  it('becomes unconfirmed when the request fails', async () => {
    await failPublish(() => [504]);

    expect(getDraft().status).toBe('unconfirmed');
  });

  it('is not sent when the signal aborts during the uploads', async () => {
    const controller = new AbortController();
    await addPhotos(['a.jpg']);

    const result = publishDraft(getDraft(), controller.signal);
    controller.abort();

    expect(await result).toEqual({ outcome: 'aborted' });
    expect(storedPosts.size).toBe(0);
  });
});

describe('a draft with a photo', () => {
  it('awaits the running upload instead of starting another', async () => {
    await addPhotos(['a.jpg']);

    await runPublish();

    expect(countUploads()).toBe(1);
  });

  it('is not sent when the upload fails', async () => {
    api.onPost('/photos').reply(503);
    await addPhotos(['a.jpg']);

    expect(await runPublish()).toEqual({ outcome: 'photo_not_passed' });
  });

  it('repeats the upload of a photo that the server has deleted', async () => {
    api
      .onPost('/posts')
      .reply(request =>
        countUploads() === 1
          ? [422, createErrorBody('photo_not_passed')]
          : storePostRequest(request)
      );
    await addPhotos(['a.jpg']);

    expect((await runPublish()).outcome).toBe('published');
  });

  it.each([
    [false, 'photo_unreviewed'],
    [true, 'published'],
  ])(
    'that is blurred and has isReviewed %s results in %s',
    async (isReviewed, expected) => {
      changeValues({ category: 'lost_pet' });
      await addPhotos(['a.jpg']);
      updatePhoto(getDraft().photos[0].uploadId, { isReviewed });

      expect((await runPublish()).outcome).toBe(expected);
    }
  );
});

describe('a draft whose request never arrived', () => {
  it('is published with its later edits', async () => {
    await failPublish(() => [504]);
    changeValues({ title: 'Free espresso' });

    expect(await runPublish()).toMatchObject({
      outcome: 'published',
      post: { title: 'Free espresso' },
    });
  });

  it('conflicts when that request is stored between the GET and the second POST', async () => {
    await failPublish(() => [504]);
    api.onPost('/posts').reply(() => storePostRequest(api.history.post[0]));
    changeValues({ title: 'Free espresso' });

    expect((await runPublish()).outcome).toBe('conflict');
  });
});

describe('a draft whose response was lost', () => {
  beforeEach(async () => {
    await addPhotos(['a.jpg']);
    await failPublish(losePostResponse);
  });

  it('resolves with the stored post without a second POST', async () => {
    api.resetHistory();

    expect((await runPublish()).outcome).toBe('published');
    expect(api.history.post).toHaveLength(0);
  });

  it('conflicts when the stored post has ended', async () => {
    storedPosts.get(getDraft().postId).state = 'expired';

    expect((await runPublish()).outcome).toBe('conflict');
  });

  it.each([
    ['title', () => changeValues({ title: 'Free espresso' })],
    ['pin', () => updateDraft({ pinPosition: { lat: 42, lng: -88 } })],
    ['sensitive toggle', () => updateDraft({ isMarkedSensitive: true })],
    ['photos', () => addPhotos(['b.jpg'])],
  ])('conflicts after a change of its %s', async (_name, changeDraft) => {
    await changeDraft();

    expect((await runPublish()).outcome).toBe('conflict');
  });

  it('changes the stored post with publishDraftAsEdit', async () => {
    changeValues({ title: 'Free espresso' });

    await runPublish(publishDraftAsEdit);

    expect(listStoredTitles()).toEqual(['Free espresso']);
    expect(await readDraft(USER_ID)).toBeNull();
  });

  it('keeps the stored post with publishDraftAsNew', async () => {
    changeValues({ title: 'Free espresso' });

    await runPublish(publishDraftAsNew);

    expect(listStoredTitles()).toEqual([
      'Half-price espresso',
      'Free espresso',
    ]);
  });

  it('uploads its photo under a new id with publishDraftAsNew', async () => {
    await runPublish(publishDraftAsNew);

    const [earlierPost, newPost] = storedPosts.values();
    expect(newPost.photos[0].id).not.toBe(earlierPost.photos[0].id);
  });
});
