import { getFailureCode, type FailureCode } from '../apiErrors';

/** A photo that the device cannot read. */
export class PhotoError extends Error {
  readonly code: 'upload_heic' | 'upload_not_image';

  constructor(code: PhotoError['code'], options?: ErrorOptions) {
    super(`The photo cannot be read: ${code}`, options);
    this.code = code;
  }
}

export function getPhotoFailureCode(error: unknown): FailureCode {
  return error instanceof PhotoError ? error.code : getFailureCode(error);
}
