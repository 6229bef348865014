import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';

import type { BarcodeCameraProps, CameraService } from '../types';
import { toPermissionStatus, toPromptableStatus } from './permissions';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'datamatrix',
    'code128',
    'code39',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
    'qr',
    'aztec',
  ],
};

function BarcodeCamera({ isTorchOn, isPaused, onScan, style }: BarcodeCameraProps) {
  return (
    <CameraView
      style={style}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      // Removing the handler while paused would restart the camera on Android.
      onBarcodeScanned={({ raw, data }) => {
        // On Android only `raw` keeps the GS separators of a GS1 code.
        if (!isPaused) onScan(raw ?? data);
      }}
    />
  );
}

export const camera: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPromptableStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
  BarcodeCamera,
};
