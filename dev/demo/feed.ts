import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { subMinutes } from 'date-fns/subMinutes';
import { REACTION_EMOJIS, type ReactionTarget } from '../../src/contract/feed';
import { listSharedSessions } from '../../src/contract/sharedSessions';
import type { Content, SocialClient } from '../server/socialClient';
import type { Demo } from './demoAccounts';
import { seedPeople, type DemoLogin, type DemoPeople } from './people';
import { drawFletchedArrows, drawGroup, drawMedal } from './pictures/closeUps';
import { drawArcher, drawRange } from './pictures/landscapes';
import { renderJpeg } from './pictures/svg';

interface DemoEntry {
  login: DemoLogin;
  minutesAgo: number;
  attachment: { svg: string } | 'video' | 'session';
}

interface DemoPost extends DemoEntry {
  caption: string;
  reactionCount: number;
  comments: [DemoLogin, string][];
}

/** Oldest first, as are the stories. */
const POSTS: DemoPost[] = [
  {
    login: 'admin',
    minutesAgo: 7300,
    attachment: { svg: drawRange('day') },
    caption:
      'Five new bosses are out on the field. Thank you to everyone who came to the work party.',
    reactionCount: 12,
    comments: [['archer-10', 'My shoulders have nearly forgiven you.']],
  },
  {
    login: 'referee',
    minutesAgo: 5900,
    attachment: { svg: drawGroup('#19C37D') },
    caption:
      'Reminder before the weekend: touch neither the arrows nor the face until every value is written down.',
    reactionCount: 6,
    comments: [],
  },
  {
    login: 'athlete',
    minutesAgo: 3100,
    attachment: { svg: drawMedal() },
    caption:
      'County gold! It came down to the last arrow, and it cut the line.',
    reactionCount: 14,
    comments: [
      ['archer-2', 'So well deserved.'],
      [
        'coach',
        'Same timing on the last arrow as on the first. That is what won it.',
      ],
    ],
  },
  {
    login: 'archer-3',
    minutesAgo: 900,
    attachment: 'session',
    caption: 'First full round with the new release aid.',
    reactionCount: 7,
    comments: [
      ['archer-6', 'Hinge or thumb?'],
      ['archer-3', 'Hinge. Terrifying for a week, lovely since.'],
    ],
  },
  {
    login: 'coach',
    minutesAgo: 560,
    attachment: 'video',
    caption: 'One end from the target camera. Watch the rhythm, not the score.',
    reactionCount: 9,
    comments: [['beginner', 'One day!']],
  },
  {
    login: 'archer-5',
    minutesAgo: 320,
    attachment: { svg: drawFletchedArrows(['#FF6A1F', '#F4F4F4']) },
    caption:
      'Refletched the whole set. Orange, so I can find them in the grass.',
    reactionCount: 5,
    comments: [],
  },
  {
    login: 'archer-2',
    minutesAgo: 140,
    attachment: 'session',
    caption:
      'Everything drifting low and left. Time to trust the group and move the sight.',
    reactionCount: 4,
    comments: [['coach', 'Good group. Move it and shoot another six.']],
  },
  {
    login: 'archer-1',
    minutesAgo: 35,
    attachment: { svg: drawRange('dawn') },
    caption: 'No wind, and the whole field to myself. Worth the alarm.',
    reactionCount: 11,
    comments: [
      ['archer-7', 'What a morning.'],
      ['athlete', 'Save me a target tomorrow!'],
    ],
  },
];

const STORIES: DemoEntry[] = [
  {
    login: 'archer-9',
    minutesAgo: 700,
    attachment: { svg: drawRange('dusk') },
  },
  {
    login: 'archer-3',
    minutesAgo: 420,
    attachment: { svg: drawGroup('#FF4FA3') },
  },
  { login: 'archer-4', minutesAgo: 260, attachment: 'session' },
  { login: 'coach', minutesAgo: 190, attachment: { svg: drawArcher('dawn') } },
  {
    login: 'archer-7',
    minutesAgo: 75,
    attachment: { svg: drawArcher('dusk') },
  },
  { login: 'archer-7', minutesAgo: 50, attachment: 'session' },
];

async function createContent(
  author: SocialClient,
  { attachment }: DemoEntry,
): Promise<Content> {
  if (attachment === 'video') {
    // Frames of drawGroup, encoded as H.264.
    return readFile(path.join(__dirname, 'pictures/end.mp4'));
  }
  if (attachment === 'session') {
    const { items } = await author.call(listSharedSessions, {
      params: { id: author.userId },
      query: {},
    });
    return { sessionId: items[0]?.id ?? '' };
  }
  return renderJpeg(attachment.svg);
}

async function addReactions(
  people: DemoPeople,
  author: SocialClient,
  target: ReactionTarget,
  count: number,
): Promise<void> {
  const reactors = Object.values(people)
    .filter(person => person !== author)
    .slice(-count);
  await Promise.all(
    reactors.map((reactor, index) =>
      reactor.setReaction(
        target,
        REACTION_EMOJIS[(count + (index % 3)) % REACTION_EMOJIS.length] ?? null,
      ),
    ),
  );
}

export async function seedFeed(demo: Demo): Promise<void> {
  const people = await seedPeople(demo);

  /** No route accepts a creation time. */
  async function backdateRow(
    table: 'posts' | 'stories' | 'comments',
    id: string,
    minutesAgo: number,
  ): Promise<void> {
    const createdAt = subMinutes(new Date(), minutesAgo).toISOString();
    await demo.server.db
      .updateTable(table)
      .set({ createdAt })
      .where('id', '=', id)
      .execute();
  }

  for (const post of POSTS) {
    const author = people[post.login];
    const id = await author.addPost(
      await createContent(author, post),
      post.caption,
    );
    await backdateRow('posts', id, post.minutesAgo);
    await addReactions(
      people,
      author,
      { kind: 'post', id },
      post.reactionCount,
    );
    for (const [index, [login, text]] of post.comments.entries()) {
      await backdateRow(
        'comments',
        await people[login].addComment(id, text),
        post.minutesAgo - 12 * (index + 1),
      );
    }
  }
  for (const story of STORIES) {
    const author = people[story.login];
    const id = await author.addStory(await createContent(author, story), 48);
    await backdateRow('stories', id, story.minutesAgo);
    await addReactions(people, author, { kind: 'story', id }, 3);
  }
}
