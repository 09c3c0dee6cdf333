import type { ServerModule } from '../serverModule';

export const profilesModule: ServerModule = {};
