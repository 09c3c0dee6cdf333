import type { Generated, Selectable } from 'kysely';
import type { MediaKind } from '../../src/contract/media';

export interface MediaTables {
  media: {
    id: string;
    userId: string;
    kind: MediaKind;
    /** Pixels, as displayed. */
    width: number;
    height: number;
    videoSec: number | null;
    isAttached: Generated<boolean>;
    createdAt: string;
  };
}

export type MediaRow = Selectable<MediaTables['media']>;

/** What the server measures in a file. */
export type MediaProperties = Pick<
  MediaRow,
  'kind' | 'width' | 'height' | 'videoSec'
>;
