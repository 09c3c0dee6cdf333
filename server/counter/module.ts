import type { ServerModule } from '../serverModule';

export const counterModule: ServerModule = {};
