import jsQR from 'jsqr';
import { useImperativeHandle, useRef, useState, type CSSProperties } from 'react';
import type { Camera } from '../../../src/platform/camera';
import * as drawn from '../../displays/drawn-devices';
import { chooseFile } from './choose-file';
import { toPhoto } from './photo-picker';
import type { PhoneParts, StandIn } from './stand-in';

const DEVICES: Record<string, string> = {
  'Pressure monitor': drawn.pressureMonitor('128', '82', '70'),
  'Glucose meter, mg/dL': drawn.glucoseMeter('112', 'mg/dL'),
  'Glucose meter, mmol/L': drawn.glucoseMeter('6.4', 'mmol/L'),
  'Glucose meter showing HI': drawn.glucoseMeter('HI', 'mg/dL'),
  Scale: drawn.scale('78.4', 'kg'),
  Thermometer: drawn.thermometer('36.8', '°C'),
  Oximeter: drawn.oximeter('97', '64'),
  'Monitor switched off': drawn.pressureMonitor('', '', ''),
};
const FROM_FILE = 'A photo from a file…';

const addressOf = (device: string) =>
  `data:image/svg+xml,${encodeURIComponent(DEVICES[device] ?? '')}`;

const control: CSSProperties = {
  position: 'absolute',
  top: 12,
  alignSelf: 'center',
  maxWidth: '90%',
  minHeight: 44,
  border: '12px solid #222938',
  borderRadius: 22,
  background: '#222938',
  color: 'white',
  font: '14px Inter-Medium, sans-serif',
  cursor: 'pointer',
};

/** Looks at one of the drawn devices, or at an image file. */
const StillView: Camera['StillView'] = ({ shutter, torch, onError }) => {
  const [sight, setSight] = useState({ name: 'Pressure monitor', file: '' });
  const image = useRef<HTMLImageElement>(null);

  useImperativeHandle(shutter, () => ({
    async capture(maxSide) {
      if (!image.current) throw new Error('The camera is closed');
      await image.current.decode();
      return toPhoto(image.current, maxSide);
    },
  }));

  async function pointAt(name: string) {
    if (name !== FROM_FILE) return setSight({ name, file: '' });
    const file = await chooseFile('image/*');
    if (file) setSight({ name: file.name, file: URL.createObjectURL(file) });
  }

  const names = [...Object.keys(DEVICES), ...(sight.file ? [sight.name] : []), FROM_FILE];
  return (
    <>
      <img
        ref={image}
        alt=""
        src={sight.file || addressOf(sight.name)}
        onError={onError}
        style={{
          height: '100%',
          objectFit: sight.file ? 'contain' : 'cover',
          filter: torch ? 'brightness(1.25)' : undefined,
        }}
      />
      <select
        aria-label="Point the camera at"
        value={sight.name}
        onChange={event => void pointAt(event.target.value)}
        style={control}
      >
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </>
  );
};

async function qrTextIn(file: File): Promise<string | undefined> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  if (!canvas) throw new Error('This browser cannot draw images');
  canvas.drawImage(bitmap, 0, 0);
  return jsQR(canvas.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Decodes the QR code in an image file, such as a screenshot of another tab. */
const QrView: Camera['QrView'] = ({ onCode, onError }) => {
  const [missed, setMissed] = useState(false);

  async function look() {
    const file = await chooseFile('image/*');
    if (!file) return;
    const text = await qrTextIn(file);
    setMissed(!text);
    if (text) onCode(text);
  }

  return (
    <button style={control} onClick={() => void look().catch(onError)}>
      {missed && 'No code in that one. '}Show a QR image…
    </button>
  );
};

export function createCameraStandIn({ switches }: PhoneParts): StandIn<Camera> {
  return {
    port: {
      requestAccess: async () => (switches.getState().cameraAllowed ? 'granted' : 'denied'),
      StillView,
      QrView,
    },
  };
}
