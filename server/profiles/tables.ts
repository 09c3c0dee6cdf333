export type ProfilesTables = Record<never, never>;
