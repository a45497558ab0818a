/** An unexpected status from an external system. It omits the URL and body, which hold secrets. */
export class HttpStatusError extends Error {
  readonly code: string;

  constructor(systemName: string, status: number) {
    super(`${systemName} responded with HTTP ${status}`);
    this.code = `${systemName}:${status}`;
  }
}
