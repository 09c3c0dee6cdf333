import type { ServerModule } from '../serverModule';

export const accountsModule: ServerModule = {};
