export type GpxErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'notGpx'
  | 'damaged'
  | 'invalidPoint'
  | 'noLine'
  | 'tooShort'
  | 'tooLong';

/** A file that cannot be imported. `details` are the values that the message for `code` names. */
export class GpxError extends Error {
  constructor(
    readonly code: GpxErrorCode,
    readonly details: Partial<
      Record<'sizeBytes' | 'lengthM' | 'pointNumber', number>
    > = {},
  ) {
    super(`Invalid GPX file: ${code} ${JSON.stringify(details)}`);
    this.name = 'GpxError';
  }
}
