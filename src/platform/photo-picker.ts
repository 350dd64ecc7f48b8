/** An upright JPEG without EXIF data. */
export interface Photo {
  base64: string;
}

export interface PhotoPicker {
  /** The photo, scaled to at most `maxSide` pixels each way; `denied` if access was refused. */
  pick(from: 'camera' | 'gallery', maxSide: number): Promise<Photo | 'cancelled' | 'denied'>;
}
