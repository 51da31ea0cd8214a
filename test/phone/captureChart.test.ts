import { captureChart } from '../../app/src/native/captureChart';
import { giveViewsTag, native, nativeError } from './support/nativeModules';

const { captureRef } = native.RNViewShot;
const view = {};

beforeEach(() => giveViewsTag(42));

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
  giveViewsTag(null);

  await expect(captureChart({ view })).rejects.toThrow('findNodeHandle');
});
