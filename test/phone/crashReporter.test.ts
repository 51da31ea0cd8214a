import { toAnonymousError } from '../../app/src/services/anonymousError';

const SECRET = 'Lawn care';
const originalHandler = ErrorUtils.getGlobalHandler();

const settle = () => new Promise(resolve => setTimeout(resolve));
const start = () =>
  require('../../app/src/native/crashReporter').startCrashReporter();
const fitSeries = () => new RangeError(`${SECRET} has no level`);

// Stands for React Native's handler, which ends the app with a native crash.
let crash;

beforeEach(() => {
  jest.resetModules();
  crash = jest.fn();
  ErrorUtils.setGlobalHandler(crash);
});

afterAll(() => ErrorUtils.setGlobalHandler(originalHandler));

describe('without Firebase', () => {
  test('starts, although the package cannot be imported', () => {
    const reporter = start();

    expect(() => reporter.record(fitSeries())).not.toThrow();
    expect(ErrorUtils.getGlobalHandler()).toBe(crash);
    expect(() => require('@react-native-firebase/crashlytics')).toThrow(
      'not registered',
    );
  });
});

describe('with Firebase', () => {
  let crashlytics;

  beforeEach(() => {
    crashlytics = require('./support/firebase').linkFirebase();
  });

  const everythingSent = () =>
    JSON.stringify([
      crashlytics.recordErrorPromise.mock.calls,
      crashlytics.logPromise.mock.calls,
      crashlytics.setAttribute.mock.calls,
      crash.mock.calls.map(([error]) => [String(error), error.stack]),
    ]);

  const reportOfFitSeries = expect.objectContaining({
    message: 'RangeError',
    frames: expect.arrayContaining([
      expect.objectContaining({ fn: 'fitSeries' }),
    ]),
  });

  test("records an error's name and frames", async () => {
    start().record(toAnonymousError(fitSeries()));
    await settle();

    expect(crashlytics.recordErrorPromise).toHaveBeenCalledWith(
      reportOfFitSeries,
    );
    expect(crash).not.toHaveBeenCalled();
  });

  test('reports an uncaught error without its message, and still crashes', async () => {
    start();
    ErrorUtils.reportFatalError(fitSeries());
    await settle();

    expect(crashlytics.recordErrorPromise).toHaveBeenCalledWith(
      reportOfFitSeries,
    );
    expect(crash).toHaveBeenCalledWith(expect.any(Error), true);
    expect(everythingSent()).not.toContain(SECRET);
  });

  test('reports a thrown string without its text', async () => {
    start();
    ErrorUtils.reportFatalError(SECRET);
    await settle();

    expect(crashlytics.recordErrorPromise).toHaveBeenCalledTimes(1);
    expect(everythingSent()).not.toContain(SECRET);
  });

  test('is needed: the library alone sends the message', async () => {
    require('@react-native-firebase/crashlytics').getCrashlytics();
    ErrorUtils.reportFatalError(fitSeries());
    await settle();

    expect(everythingSent()).toContain(SECRET);
  });

  test('goes on recording after a report fails', async () => {
    crashlytics.recordErrorPromise.mockRejectedValueOnce(new Error('full'));
    const reporter = start();

    reporter.record(toAnonymousError(fitSeries()));
    reporter.record(toAnonymousError(fitSeries()));
    await settle();

    expect(crashlytics.recordErrorPromise).toHaveBeenCalledTimes(2);
    expect(crash).not.toHaveBeenCalled();
  });
});
