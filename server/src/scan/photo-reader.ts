export type PhotoReader = object;

export const createPhotoReader = (): PhotoReader => ({});
