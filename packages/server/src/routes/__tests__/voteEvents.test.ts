import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPost,
  createUser,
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

/** A socket receives an acknowledgement after every event that was sent before it. */
async function listVoteEvents(listener) {
  await listener.socket.emitWithAck('room:join', { room_id: post.room_id });
  return listener.listPayloads('vote:changed');
}

describe('vote:changed', () => {
  it('is sent to the voter with the revision of the vote', async () => {
    const listener = await connectSocket(baseUrl, { user: voter });

    await sendVote(voter, post).expect(200);

    expect(await listVoteEvents(listener)).toEqual([
      { post_id: post.id, revision: 1 },
    ]);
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

    expect(await listVoteEvents(listener)).toEqual([
      { post_id: post.id, revision: 2 },
    ]);
  });

  it('is not sent after an edit of a post without votes', async () => {
    const listener = await connectSocket(baseUrl, { user: voter });

    await sendPostEdit(author, post, { title: 'Tacos on North' }).expect(200);

    expect(await listVoteEvents(listener)).toEqual([]);
  });
});
