/** An error reply. Route handlers throw it, and the adapter turns it into a response. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly retryAfterS?: number,
  ) {
    super(`${status} ${code}`);
  }
}
