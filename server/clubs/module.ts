import type { ServerModule } from '../serverModule';

export const clubsModule: ServerModule = {};
