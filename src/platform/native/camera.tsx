import { fromByteArray } from 'base64-js';
import { useEffect, useImperativeHandle, useRef, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraOutput,
  type CameraPhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { Camera } from '../camera';
import type { Photo } from '../photo-picker';
import { device } from './device';

const QR_ONLY: TargetBarcodeFormat[] = ['qr-code'];
const JPEG_QUALITY = 85;
/** The list of cameras fills in a moment after the view appears. */
const LENS_WAIT_MS = 3000;

function BackCamera({
  output,
  torch,
  onError,
}: {
  output: CameraOutput;
  torch?: boolean;
  onError(): void;
}) {
  const lens = useCameraDevice('back');
  const active = useSyncExternalStore(device.onForeground, device.isForeground);
  const view = useRef<CameraRef>(null);
  const [running, setRunning] = useState(false);

  // The `torchMode` prop is applied before Android's camera is open, and fails the whole view.
  useEffect(() => {
    if (!running || torch === undefined) return;
    view.current?.controller?.setTorchMode(torch ? 'on' : 'off').catch(() => undefined);
  }, [running, torch]);

  useEffect(() => {
    if (lens) return;
    const timer = setTimeout(onError, LENS_WAIT_MS);
    return () => clearTimeout(timer);
  }, [lens, onError]);

  if (!lens) return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      device={lens}
      isActive={active}
      outputs={[output]}
      enableNativeTapToFocusGesture
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      onError={onError}
    />
  );
}

/** Going through pixels turns the photo upright and leaves its EXIF data behind. */
async function capture(output: CameraPhotoOutput, maxSide: number): Promise<Photo> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const scaled = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  const { buffer } = await scaled.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
  return { base64: fromByteArray(new Uint8Array(buffer)) };
}

const StillView: Camera['StillView'] = ({ shutter, torch, onError }) => {
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  useImperativeHandle(shutter, () => ({ capture: maxSide => capture(output, maxSide) }), [output]);
  return <BackCamera output={output} torch={torch} onError={onError} />;
};

const QrView: Camera['QrView'] = ({ onCode, onError }) => {
  const output = useBarcodeScannerOutput({
    barcodeFormats: QR_ONLY,
    onBarcodeScanned: codes => codes.forEach(({ rawValue }) => rawValue && onCode(rawValue)),
    onError,
  });
  return <BackCamera output={output} onError={onError} />;
};

export const camera: Camera = {
  async requestAccess() {
    const granted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    return granted ? 'granted' : 'denied';
  },
  StillView,
  QrView,
};
