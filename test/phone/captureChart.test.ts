import { captureChart } from '../../app/src/native/captureChart';
import { native, nativeError } from './support/nativeModules';

const { captureRef } = native.RNViewShot;
const view = {};

// The test renderer makes no native views, so they have no tags.
beforeEach(() =>
  jest
    .spyOn(require('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue(target => (target === view ? 42 : null)),
);

test('gives the view as a PNG in base64', async () => {
  captureRef.mockResolvedValue('iVBORw0KGgo=');

  expect(await captureChart({ view })).toBe('iVBORw0KGgo=');
  expect(captureRef).toHaveBeenCalledWith(
    42,
    expect.objectContaining({ format: 'png', result: 'base64' }),
  );
});

test('fails when the capture does', async () => {
  captureRef.mockRejectedValue(nativeError('E_UNABLE_TO_SNAPSHOT'));

  await expect(captureChart({ view })).rejects.toThrow('E_UNABLE_TO_SNAPSHOT');
});

test('fails when the chart has left the screen', async () => {
  await expect(captureChart({ view: {} })).rejects.toThrow('findNodeHandle');
});
