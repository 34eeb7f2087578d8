import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPost,
  createReports,
  createUser,
  createVotes,
  moderateContent,
  sendPostEdit,
  sendVote,
} from '../../__tests__/support/factories';
import { baseUrl } from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';

let author;
let voter;
let post;

beforeEach(async () => {
  author = await createUser();
  voter = await createUser();
  post = await createPost({ author });
});

/** Waits for one round trip, so that an event in flight arrives first. */
async function listVoteEvents(listener, name = 'vote:changed') {
  await listener.socket.emitWithAck('room:join', { room_id: post.room_id });
  return listener.listPayloads(name);
}

describe('vote:changed', () => {
  it('is sent to the voter with the revision of the vote', async () => {
    const listener = await connectSocket(baseUrl, { user: voter });

    await sendVote(voter, post).expect(200);

    expect(await listener.waitForEvent('vote:changed')).toEqual({
      post_id: post.id,
      revision: 1,
    });
  });

  it('is not sent to another user in the post’s room', async () => {
    const listener = await connectSocket(baseUrl, {
      user: author,
      roomIds: [post.room_id],
    });

    await sendVote(voter, post).expect(200);

    expect(await listVoteEvents(listener)).toEqual([]);
  });

  it('is not sent for a repeated vote', async () => {
    await sendVote(voter, post);
    const listener = await connectSocket(baseUrl, { user: voter });

    await sendVote(voter, post).expect(200);

    expect(await listVoteEvents(listener)).toEqual([]);
  });

  it('is sent to a voter whose vote an edit deletes', async () => {
    await sendVote(voter, post);
    const listener = await connectSocket(baseUrl, { user: voter });

    await sendPostEdit(author, post, { title: 'Tacos on North' }).expect(200);

    expect(await listener.waitForEvent('vote:changed')).toEqual({
      post_id: post.id,
      revision: 2,
    });
  });

  it('is sent after an edit of a hidden post', async () => {
    await sendVote(voter, post);
    await createReports('post', post, 3);
    const listener = await connectSocket(baseUrl, { user: voter });

    await sendPostEdit(author, post, { title: 'Tacos on North' }).expect(200);

    expect(await listener.waitForEvent('vote:changed')).toEqual({
      post_id: post.id,
      revision: 3,
    });
  });

  it('is not sent after an edit of a post without votes', async () => {
    const listener = await connectSocket(baseUrl, { user: voter });

    await sendPostEdit(author, post, { title: 'Tacos on North' }).expect(200);

    expect(await listVoteEvents(listener)).toEqual([]);
  });
});

describe('vote:exists', () => {
  let listener;

  beforeEach(async () => {
    await sendVote(voter, post);
    listener = await connectSocket(baseUrl, { user: voter });
  });

  it('is sent to a voter when the post becomes verified', async () => {
    await createVotes(post, 'confirm', 2);

    expect(await listener.waitForEvent('vote:exists')).toEqual({
      post_id: post.id,
    });
  });

  it('is sent to a voter when the post is restored', async () => {
    await moderateContent('hide', 'post', post);

    await moderateContent('restore', 'post', post);

    expect(await listener.waitForEvent('vote:exists')).toEqual({
      post_id: post.id,
    });
  });

  it('is not sent to a user without a vote', async () => {
    const authorListener = await connectSocket(baseUrl, {
      user: author,
      roomIds: [post.room_id],
    });

    await createVotes(post, 'confirm', 2);
    await listener.waitForEvent('vote:exists');

    expect(await listVoteEvents(authorListener, 'vote:exists')).toEqual([]);
  });
});
