import type { ServerModule } from '../serverModule';

export const feedModule: ServerModule = {};
