import { readdir } from 'node:fs/promises';
import path from 'node:path';
import {
  createSocialClient,
  type SocialClient,
} from '../../../dev/server/socialClient';
import type { Page } from '../../../src/contract/common';
import { getPost, listFeed, type FeedScope } from '../../../src/contract/feed';
import type { Profile } from '../../../src/contract/users';
import { buildFinishedSession } from '../../sessionFactory';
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

/** Saves a WA 70 m round of 72 nines, which totals 648. */
export async function saveRound(
  account: SocialClient,
  overrides?: Parameters<typeof buildFinishedSession>[2],
) {
  const session = buildFinishedSession('wa720_70', '9', overrides);
  await account.saveSession(session);
  return { sessionId: session.id };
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
