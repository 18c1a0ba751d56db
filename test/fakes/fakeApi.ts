import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { HazardStream } from '@/api/hazardStream';
import type { Region, Schemas } from '@/api/types';
import { containsCoordinate } from '@/utils/geo';

import { FakeAuth } from './fakeApiParts/fakeAuth';
import {
  createDailyLimitRefusal,
  FakeHazards,
} from './fakeApiParts/fakeHazards';
import { FakePlaces } from './fakeApiParts/fakePlaces';
import { Refusal } from './fakeApiParts/refusal';
import type { FakeNetwork } from './fakeNetwork';

export const TILE_BYTES = 1000;

const sleep = (durationMs: number) =>
  new Promise((resolve) => setTimeout(resolve, durationMs));

/** The server's HTTP API and hazard stream, in memory. */
export class FakeApi {
  /** The slow switch. A request takes effect at once; a reply later than the client's timeout is lost. */
  replyDelayMs = 0;
  /** The offline switch: the server is unreachable, although the phone has a network. */
  isOffline = false;
  /** The 429 switch: every report is refused for the daily limit. */
  isDailyLimitForced = false;

  regions: Region[] = [];
  /** Each request that reached the server, for example `PUT /places/{id}`. */
  readonly requests: string[] = [];
  readonly auth = new FakeAuth();
  readonly hazards = new FakeHazards();

  private readonly placesByAccountId = new Map<string, FakePlaces>();
  private readonly nextRefusals = new Map<string, Refusal>();

  /** The HTTP connection of the phone that is on `network`. */
  createAdapter(network: FakeNetwork): AxiosAdapter {
    return async (config) => {
      if (!this.isReachable(network))
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const response = this.createResponse(config);

      const timeoutMs = config.timeout || Infinity;
      const { replyDelayMs } = this;
      if (replyDelayMs > 0) await sleep(Math.min(replyDelayMs, timeoutMs));
      if (replyDelayMs >= timeoutMs)
        throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
      if (response.status < 400) return response;
      throw new AxiosError('Refused', undefined, config, null, response);
    };
  }

  createHazardStream(network: FakeNetwork): HazardStream {
    return this.hazards.createStream(() => this.isReachable(network));
  }

  /** Refuses the next request to `route`, which is written as in `requests`. */
  refuseOnce(
    route: string,
    status: number,
    code: string,
    retryAfterS?: number,
  ): void {
    this.nextRefusals.set(route, new Refusal(status, code, retryAfterS));
  }

  countRequests(route: string): number {
    return this.requests.filter((request) => request === route).length;
  }

  getPlaces(accountId: string): FakePlaces {
    const places = this.placesByAccountId.get(accountId) ?? new FakePlaces();
    this.placesByAccountId.set(accountId, places);
    return places;
  }

  private isReachable(network: FakeNetwork): boolean {
    return network.isConnected && !this.isOffline;
  }

  private createResponse(config: InternalAxiosRequestConfig): AxiosResponse {
    const response = { statusText: '', headers: {}, config };
    try {
      return { ...response, status: 200, data: this.handleRequest(config) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code, message, retryAfterS } = error;
      const data: Schemas['ErrorBody'] = { code, message };
      const headers = { 'retry-after': retryAfterS?.toString() };
      return { ...response, status, data, headers };
    }
  }

  private handleRequest(config: InternalAxiosRequestConfig): unknown {
    const { pathname } = new URL(config.url ?? '', config.baseURL);
    const route = `${config.method?.toUpperCase()} ${pathname}`
      .replace(/\/places\/.+/, '/places/{id}')
      .replace(/\/tiles\/.+/, '/tiles/{z}/{x}/{y}');
    this.requests.push(route);
    const refusal = this.nextRefusals.get(route);
    this.nextRefusals.delete(route);
    if (refusal) throw refusal;

    const { auth, hazards } = this;
    const body = config.data && JSON.parse(config.data);
    const placeId = pathname.replace('/places/', '');
    const getUser = () => auth.authenticate(config.headers.Authorization);
    switch (route) {
      case 'GET /regions':
        return { regions: this.regions } satisfies Schemas['RegionList'];
      case 'GET /tiles/{z}/{x}/{y}':
        return new ArrayBuffer(TILE_BYTES);
      case 'POST /auth/request':
        return auth.issueCode(body);
      case 'POST /auth/verify':
        return auth.verifyCode(body);
      case 'DELETE /account':
        return this.deleteAccount(getUser());
      case 'GET /places':
        return this.getPlaces(getUser().id).listPlaces();
      case 'PUT /places/{id}':
        return this.getPlaces(getUser().id).savePlace(placeId, body);
      case 'DELETE /places/{id}':
        return this.getPlaces(getUser().id).deletePlace(placeId);
      case 'POST /hazards': {
        const { id } = getUser();
        if (this.isDailyLimitForced) throw createDailyLimitRefusal();
        return hazards.submitHazard(id, body);
      }
      case 'GET /hazards': {
        const { bbox, since, cursor } = config.params;
        const box = bbox.split(',').map(Number);
        return hazards.listHazards(
          ({ hazard }) =>
            containsCoordinate(box, hazard) && hazard.createdAt >= since,
          cursor,
        );
      }
      case 'GET /account/hazards': {
        const { id } = getUser();
        return hazards.listHazards(
          ({ accountId }) => accountId === id,
          config.params.cursor,
        );
      }
      default:
        throw new Refusal(404, 'not_found');
    }
  }

  private deleteAccount({ id, email }: Schemas['User']): void {
    this.auth.usersByEmail.delete(email);
    this.placesByAccountId.delete(id);
    this.hazards.anonymizeReports(id);
  }
}
