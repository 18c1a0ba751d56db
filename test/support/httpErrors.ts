import { AxiosError, AxiosHeaders } from 'axios';

/** The error that axios throws for a `{code, message}` reply. */
export function createHttpError(status: number, code: string): AxiosError {
  const config = { headers: new AxiosHeaders() };
  return new AxiosError(code, undefined, config, undefined, {
    status,
    statusText: '',
    headers: {},
    config,
    data: { code, message: code },
  });
}
