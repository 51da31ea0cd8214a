import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { answerTo } from './engineAnswer';

async function* answers() {
  let line = 0;
  for await (const text of createInterface({ input: process.stdin })) {
    line++;
    if (text.trim() !== '') {
      const answer = answerTo(text.trim());
      yield `${JSON.stringify('error' in answer ? { ...answer, line } : answer)}\n`;
    }
  }
}

pipeline(answers, process.stdout).catch((error: NodeJS.ErrnoException) => {
  // A reader such as `head` may close the pipe once it has enough.
  if (error.code !== 'EPIPE') {
    throw error;
  }
});
