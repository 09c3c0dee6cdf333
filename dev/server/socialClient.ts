import { randomUUID } from 'node:crypto';
import {
  createComment,
  createPost,
  setReaction,
  type AttachmentInput,
  type ReactionEmoji,
  type ReactionTarget,
} from '../../src/contract/feed';
import { mediaSchema, uploadMedia, type Media } from '../../src/contract/media';
import { acceptTerms } from '../../src/contract/moderation';
import {
  approveFollower,
  followPerson,
  setProfilePhoto,
} from '../../src/contract/people';
import { createStory, type StoryDurationH } from '../../src/contract/stories';
import type { AccountClient, RawResponse } from './apiClient';

/** The bytes of a photo or video, or a session of the account. */
export type Content = Buffer | { sessionId: string };

/** An account with shortcuts for the social routes. Each `add` method resolves to the new id. */
export interface SocialClient extends AccountClient {
  /** Resolves for any status. `fields` precede the file in the form. */
  sendUpload(file: Blob, fields?: Record<string, string>): Promise<RawResponse>;
  uploadFile(bytes: Buffer): Promise<Media>;
  addPost(content: Content, caption?: string): Promise<string>;
  addStory(content: Content, durationH?: StoryDurationH): Promise<string>;
  addComment(postId: string, text: string): Promise<string>;
  setReaction(
    target: ReactionTarget,
    emoji: ReactionEmoji | null,
  ): Promise<unknown>;
  setPhoto(bytes: Buffer): Promise<unknown>;
  /** `followee` approves the request, if there is one. */
  followAccount(followee: AccountClient): Promise<unknown>;
}

/** Accepts the community terms for `account`. */
export async function createSocialClient(
  serverUrl: string,
  account: AccountClient,
): Promise<SocialClient> {
  async function sendUpload(
    file: Blob,
    fields: Record<string, string> = {},
  ): Promise<RawResponse> {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', file);
    const response = await fetch(serverUrl + uploadMedia.path, {
      method: uploadMedia.method,
      headers: { authorization: `Bearer ${account.token}` },
      body: form,
    });
    const body = JSON.parse(await response.text());
    return {
      status: response.status,
      headers: response.headers,
      body,
      error: body.error,
    };
  }

  async function uploadFile(bytes: Buffer): Promise<Media> {
    const { status, body, error } = await sendUpload(
      new Blob([new Uint8Array(bytes)]),
    );
    if (error) {
      throw new Error(`POST /media answered ${status}: ${error.message}`);
    }
    return mediaSchema.parse(body);
  }

  async function createAttachment(content: Content): Promise<AttachmentInput> {
    return 'sessionId' in content
      ? { kind: 'session', ...content }
      : { kind: 'media', mediaId: (await uploadFile(content)).id };
  }

  await account.call(acceptTerms);
  return {
    ...account,
    sendUpload,
    uploadFile,
    async addPost(content, caption = '') {
      const id = randomUUID();
      await account.call(createPost, {
        params: { id },
        body: { caption, attachment: await createAttachment(content) },
      });
      return id;
    },
    async addStory(content, durationH = 24) {
      const id = randomUUID();
      await account.call(createStory, {
        params: { id },
        body: { durationH, attachment: await createAttachment(content) },
      });
      return id;
    },
    async addComment(postId, text) {
      const id = randomUUID();
      await account.call(createComment, {
        params: { id },
        body: { postId, text },
      });
      return id;
    },
    setReaction: (target, emoji) =>
      account.call(setReaction, { params: target, body: { emoji } }),
    setPhoto: async bytes =>
      account.call(setProfilePhoto, {
        body: { mediaId: (await uploadFile(bytes)).id },
      }),
    async followAccount(followee) {
      await account.call(followPerson, { params: { id: followee.userId } });
      return followee.call(approveFollower, { params: { id: account.userId } });
    },
  };
}
