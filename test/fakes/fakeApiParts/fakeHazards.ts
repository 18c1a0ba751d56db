import type { HazardStream, HazardStreamListener } from '@/api/hazardStream';
import type { BoundingBox, Hazard, Schemas } from '@/api/types';
import { containsCoordinate } from '@/utils/geo';

import { DAY_MS } from '../../support/durations';
import { Refusal } from './refusal';
import { validateText } from './validateText';

const MAX_REPORTS_PER_DAY = 30;
const MAX_NOTE_LENGTH = 140;
const PAGE_SIZE = 500;

interface Report {
  hazard: Hazard;
  accountId: string | null;
}

interface Subscriber {
  listener: HazardStreamListener;
  bbox: BoundingBox | null;
}

export function createDailyLimitRefusal(): Refusal {
  const retryAfterS = Math.ceil((DAY_MS - (Date.now() % DAY_MS)) / 1000);
  return new Refusal(429, 'daily_limit_exceeded', retryAfterS);
}

export class FakeHazards {
  /** Newest first. */
  readonly reports: Report[] = [];
  readonly subscribers = new Set<Subscriber>();

  createStream(isReachable: () => boolean): HazardStream {
    return {
      connect: (listener) => {
        const subscriber: Subscriber = { listener, bbox: null };
        this.subscribers.add(subscriber);
        void Promise.resolve().then(() => {
          if (!this.subscribers.has(subscriber)) return;
          if (isReachable()) listener.onOpen();
          else this.dropSubscriber(subscriber);
        });
        return {
          setBoundingBox: (bbox) => void (subscriber.bbox = bbox),
          close: () => void this.subscribers.delete(subscriber),
        };
      },
    };
  }

  dropSubscribers(): void {
    this.subscribers.forEach((subscriber) => this.dropSubscriber(subscriber));
  }

  /** Stores a report and sends it to the streams. Without `accountId` it is another rider's. */
  publishHazard(hazard: Hazard, accountId: string | null = null): void {
    this.reports.unshift({ hazard, accountId });
    for (const { bbox, listener } of this.subscribers) {
      if (bbox && containsCoordinate(bbox, hazard)) listener.onHazard(hazard);
    }
  }

  submitHazard(accountId: string, body: Schemas['HazardSubmission']): Hazard {
    const note = validateText(body.note ?? '', 0, MAX_NOTE_LENGTH) || null;
    const stored = this.reports.find(({ hazard }) => hazard.id === body.id);
    if (stored) return stored.hazard;

    const createdAt = new Date().toISOString();
    const todayReports = this.reports.filter(
      (report) =>
        report.accountId === accountId &&
        report.hazard.createdAt.startsWith(createdAt.slice(0, 10)),
    );
    if (todayReports.length >= MAX_REPORTS_PER_DAY)
      throw createDailyLimitRefusal();
    const hazard = { ...body, note, createdAt };
    this.publishHazard(hazard, accountId);
    return hazard;
  }

  listHazards(
    matchesReport: (report: Report) => boolean,
    cursor: string | null,
  ): Schemas['HazardPage'] {
    const hazards = this.reports
      .filter(matchesReport)
      .map(({ hazard }) => hazard);
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      hazards: hazards.slice(Number(cursor), endIndex),
      nextCursor: endIndex < hazards.length ? String(endIndex) : null,
    };
  }

  anonymizeReports(accountId: string): void {
    for (const report of this.reports) {
      if (report.accountId !== accountId) continue;
      report.accountId = null;
      report.hazard = { ...report.hazard, note: null };
    }
  }

  private dropSubscriber(subscriber: Subscriber): void {
    this.subscribers.delete(subscriber);
    subscriber.listener.onClose();
  }
}
