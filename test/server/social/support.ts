import { readdir } from 'node:fs/promises';
import path from 'node:path';
import {
  createSocialClient,
  type SocialClient,
} from '../../../dev/server/socialClient';
import type { Page } from '../../../src/contract/common';
import { getPost, listFeed, type FeedScope } from '../../../src/contract/feed';
import type { Profile } from '../../../src/contract/users';
import { setUpTestServer } from '../harness';

/** A test server, with helpers for accounts that have accepted the terms. */
export function setUpSocialServer(
  ...options: Parameters<typeof setUpTestServer>
) {
  const server = setUpTestServer(...options);
  return {
    server,
    signUp: async (profile?: Partial<Profile>) =>
      createSocialClient(server.url, await server.signUp(profile)),
    fetchMedia: (url: string, headers?: Record<string, string>) =>
      fetch(server.url + url, { headers }),
    /** The paths of everything in the media directory, relative to it. */
    listMediaPaths: () =>
      readdir(server.context.mediaDirectory, { recursive: true }),
  };
}

export function getRelativeMediaPath(owner: SocialClient, mediaId: string) {
  return path.join(owner.userId, mediaId);
}

export function fetchPost(viewer: SocialClient, id: string) {
  return viewer.call(getPost, { params: { id } });
}

export async function listFeedIds(
  viewer: SocialClient,
  scope: FeedScope = 'home',
) {
  const { items } = await viewer.call(listFeed, { query: { scope } });
  return items.map(post => post.id);
}

export async function readAllPages<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
) {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
