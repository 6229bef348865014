import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { camera } from './camera';

function renderCamera({ isPaused = false } = {}) {
  const onScan = jest.fn();
  render(<camera.BarcodeCamera isTorchOn={false} isPaused={isPaused} onScan={onScan} />);
  return { onScan, reportBarcode: screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned };
}

it('prefers the raw text, which keeps GS separators', () => {
  const { onScan, reportBarcode } = renderCamera();

  reportBarcode({ data: '10L121S1', raw: '10L1\x1d21S1' });

  expect(onScan).toHaveBeenCalledWith('10L1\x1d21S1');
});

it('reports the parsed text where the platform gives no raw text', () => {
  const { onScan, reportBarcode } = renderCamera();

  reportBarcode({ data: '4006381333931' });

  expect(onScan).toHaveBeenCalledWith('4006381333931');
});

it('reports no barcode while paused', () => {
  const { onScan, reportBarcode } = renderCamera({ isPaused: true });

  reportBarcode({ data: '4006381333931' });

  expect(onScan).not.toHaveBeenCalled();
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reads a denied permission with canAskAgain %s as %s', async (canAskAgain, expected) => {
  jest
    .spyOn(Camera, 'getCameraPermissionsAsync')
    .mockResolvedValue({ status: 'denied', granted: false, canAskAgain });

  expect(await camera.getPermission()).toBe(expected);
});
