import type { ServerModule } from '../serverModule';

export const equipmentModule: ServerModule = {};
