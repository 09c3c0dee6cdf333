import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { RefreshControl } from 'react-native';
import { v4 as createUuid } from 'uuid';
import App from '../../../App';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { createTestServices } from '../../../test/testServices';
import { createApiClient } from '../../api/apiClient';
import { listFeed, type Post } from '../../contract/feed';
import { updateProfile } from '../../contract/users';

const POST: Post = {
  id: createUuid(),
  author: {
    id: createUuid(),
    displayName: 'Kenji',
    role: 'athlete',
    verified: false,
    photoUrl: null,
  },
  caption: 'Steady day',
  media: {
    id: createUuid(),
    kind: 'photo',
    url: '/media/1',
    width: 4,
    height: 3,
    videoSec: null,
  },
  sessionCard: null,
  createdAt: '2027-01-05T10:00:00.000Z',
  reactionCount: 0,
  commentCount: 0,
  recentEmojis: [],
  ownEmoji: null,
  latestComment: null,
};

/** Opens the Feed tab on a server whose feed holds the current contents of `posts`. */
async function openFeed(posts: Post[]) {
  const { adapter, signIn } = createInMemoryServer();
  const api = createApiClient({
    baseUrl: '',
    token: signIn('archer').token,
    adapter,
  });
  await api.call(updateProfile, { body: { displayName: 'Maya' } });
  axios.defaults.adapter = async config =>
    config.url === listFeed.path
      ? {
          config,
          status: 200,
          statusText: 'OK',
          headers: {},
          data: { items: [...posts], nextCursor: null },
        }
      : adapter(config);
  render(<App services={createTestServices().services} />);
  for (const label of ['Sign in', 'Feed']) {
    const control = await screen.findByText(label);
    await act(async () => fireEvent.press(control));
  }
}

// Browsers have no pull gesture, so the browser tests cannot cover this.
test('pulling down the feed shows new posts', async () => {
  jest.useFakeTimers();
  const posts: Post[] = [];
  await openFeed(posts);
  await screen.findByText('No posts yet');
  posts.push(POST);

  await act(async () =>
    screen.UNSAFE_getAllByType(RefreshControl)[0]!.props.onRefresh(),
  );

  expect(await screen.findByText('Steady day')).toBeOnTheScreen();
});
