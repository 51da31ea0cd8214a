import { randomUUID } from 'node:crypto';
import { signIn, subscribe } from '../../dev/driver/account';
import { expect } from './fixtures';

export const newAddress = () => `${randomUUID()}@example.com`;

export const becomeSubscriber = async (phone, email = newAddress()) => {
  await signIn(phone, email, process.env.MAILBOX_URL);
  await subscribe(phone);
  return email;
};

export const syncNow = async phone => {
  await phone.tab('Sync');
  await Promise.all([
    phone.page.waitForResponse(/sync\/pull/),
    phone.tap('Sync Now'),
  ]);
  await expect(phone.text('Up to date')).toBeVisible();
};

export const backToList = async phone => {
  await phone.tab('Series');
  await phone.tab('Series');
  // The stack pops at the next frame.
  await phone.page.evaluate(() => new Promise(requestAnimationFrame));
};

export const setMonth = async (phone, name, month, value) => {
  await backToList(phone);
  await phone.row(name).click();
  await phone.tap('Data Entry');
  await phone.field(month).focus();
  await phone.page.keyboard.type(String(value));
  await phone.back();
};

/** Drops timers of five seconds or more: a snackbar's, and an unasked sync's. */
export const holdLongTimers = phone =>
  phone.page.evaluate(() => {
    const schedule = window.setTimeout;
    window.setTimeout = (run, ms, ...rest) =>
      ms >= 5000 ? 0 : schedule(run, ms, ...rest);
  });

/** Taps as on a phone, where a button leaves the focus in the field. */
export const tapWhileTyping = (phone, name) =>
  phone.button(name).dispatchEvent('click');

/** A return to the foreground syncs, and leaves any sheet open. */
export const returnToApp = phone =>
  phone.page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

/** Answers the first "What happened?" that is offered. */
export const explain = async (phone, answer) => {
  await phone
    .button(/^What happened( in .*)?\?$/)
    .first()
    .click();
  await phone.control('radio', new RegExp(`^${answer}`)).click();
  await phone.tap('Save');
  await phone.settle();
};
