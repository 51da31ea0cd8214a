import { createServer } from 'vite';
import { startDevServer } from './server';
import { previewConfig } from './web/viteConfig';

const API_PORT = Number(process.env.API_PORT ?? 4000);
const APP_PORT = Number(process.env.APP_PORT ?? 5173);

/** Without a database the app still runs, offline. */
const startApi = () =>
  startDevServer({ port: API_PORT })
    .catch(error =>
      error.code === 'EADDRINUSE'
        ? startDevServer({ port: 0 })
        : Promise.reject(error),
    )
    .catch((error: Error) => {
      console.log(`Sync is off. ${error.message}`);
      return null;
    });

const main = async () => {
  const api = await startApi();
  const app = await createServer(
    previewConfig({ mode: 'development', apiUrl: api?.url, port: APP_PORT }),
  );
  await app.listen();
  console.log(`App: ${app.resolvedUrls?.local[0]}`);
  if (api) {
    console.log(`API: ${api.url}`);
  }
};

main();
