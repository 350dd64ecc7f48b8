import type { ComponentType, Ref } from 'react';
import type { Photo } from './photo-picker';

export interface Shutter {
  /** The photo, scaled to at most `maxSide` pixels each way. */
  capture(maxSide: number): Promise<Photo>;
}

export interface Camera {
  /** Asks for access if the system still allows asking. */
  requestAccess(): Promise<'granted' | 'denied'>;
  /** A live view that fills its parent and takes stills. */
  StillView: ComponentType<{ shutter: Ref<Shutter>; torch: boolean; onError(): void }>;
  /** A live view that fills its parent and reports each QR code in sight, perhaps many times. */
  QrView: ComponentType<{ onCode(text: string): void; onError(): void }>;
}
