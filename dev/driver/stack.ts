import { createScratchDatabase } from '../postgres';
import { startDevServer } from '../server';
import { serveBuiltPreview } from '../web/builtPreview';

/**
 * The preview, built with React's warnings left in, and the real server on a
 * database of its own.
 */
export const startStack = async () => {
  const database = await createScratchDatabase();
  const api = await startDevServer({
    port: 0,
    databaseUrl: database.url,
    onMail: () => {},
  });
  const preview = await serveBuiltPreview({
    mode: 'development',
    apiUrl: api.url,
  });
  return {
    appUrl: preview.url,
    mailboxUrl: api.mailboxUrl,
    close: async () => {
      await preview.close();
      await api.close();
      await database.drop();
    },
  };
};
