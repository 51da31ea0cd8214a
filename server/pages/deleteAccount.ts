import { escape } from 'es-toolkit';
import { SIGN_IN_CODE_LENGTH, type ErrorCode } from '@monthcast/domain';
import { layout } from './layout';

const TITLE = 'Delete your Monthcast account';

const WHAT_GOES = `<p>This erases your e-mail address, your series in the cloud and our record of your subscription, at once and for good. The people you share with lose your series, and you leave any that you joined.</p>`;
const WHAT_STAYS = `<p>The series on your devices stay there. Deleting an account doesn’t cancel a subscription: do that in the App Store or Google Play.</p>`;

const alertOf = (
  failure: ErrorCode | undefined,
  messages: Partial<Record<ErrorCode, string>>,
) =>
  failure
    ? `<p role="alert">${messages[failure] ?? 'The server is having trouble. Start again in a moment.'}</p>`
    : '';

export const emailPage = (email = '', failure?: ErrorCode): string =>
  layout(
    TITLE,
    `${WHAT_GOES}${WHAT_STAYS}
    <form method="post">
      <label for="email">E-mail</label>
      <input id="email" name="email" type="email" autocomplete="email" required value="${escape(email)}">
      ${alertOf(failure, {
        BAD_REQUEST: 'Enter an e-mail address, such as name@example.com.',
        RATE_LIMITED: 'Too many tries. Wait a while, then try again.',
      })}
      <button>Send code</button>
    </form>`,
  );

export const codePage = (challengeId: string, failure?: ErrorCode): string =>
  layout(
    TITLE,
    `<p>We mailed you a sign-in code. Enter it to delete the account.</p>${WHAT_GOES}
    <form method="post">
      <input name="challengeId" type="hidden" value="${escape(challengeId)}">
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
      ${alertOf(failure, {
        BAD_REQUEST: `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`,
        SIGNIN_FAILED: 'That code is wrong, used or expired.',
      })}
      <button class="destructive">Delete account</button>
    </form>
    <a href="">Start again</a>`,
  );

export const deletedPage = (): string =>
  layout(
    'Account deleted',
    `<p>Monthcast now has no account for that address.</p>${WHAT_STAYS}`,
  );
