import { sql } from 'kysely';
import { getHealth } from '../../src/contract/health';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';

export const systemModule: ServerModule = {
  routes: [
    bindRoute(getHealth, async (_request, { db }) => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    }),
  ],
  async configureApp(app) {
    app.get(
      '/openapi.json',
      {
        config: { isPublic: true },
        schema: { summary: 'Get this OpenAPI description' },
      },
      async () => app.swagger(),
    );
  },
};
