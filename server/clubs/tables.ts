export type ClubsTables = Record<never, never>;
