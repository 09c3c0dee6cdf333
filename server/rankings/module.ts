import type { ServerModule } from '../serverModule';

export const rankingsModule: ServerModule = {};
