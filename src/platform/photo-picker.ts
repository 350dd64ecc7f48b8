/** A small JPEG. Scaling drops its EXIF data, and the server strips whatever is left. */
export interface Photo {
  base64: string;
}

export interface PhotoPicker {
  /** The photo, scaled to at most `maxSide` pixels each way; `denied` if access was refused. */
  pick(from: 'camera' | 'gallery', maxSide: number): Promise<Photo | 'cancelled' | 'denied'>;
}
