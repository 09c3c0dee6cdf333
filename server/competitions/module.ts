import type { ServerModule } from '../serverModule';

export const competitionsModule: ServerModule = {};
