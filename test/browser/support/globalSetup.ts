import { serveAppBuild } from './appBuild';

export default async function setUpApp() {
  const app = await serveAppBuild();
  process.env.LINECUTTER_APP_URL = app.url;
  return app.close;
}
