import type { Coordinate } from '@/api/types';
import type {
  Fix,
  LocationPermission,
  LocationService,
} from '@/services/location';
import { createEmitter } from '@/services/subscription';

/** Delivers the fixes and headings that its owner emits. */
export class FakeLocation implements LocationService {
  permission: LocationPermission = 'background';
  /** The rider's answer to the next permission prompt. */
  promptAnswer: 'allow' | 'deny' = 'allow';
  isRideUpdating = false;
  lastFix: Fix | null = null;

  private readonly positionEvents = createEmitter<Fix>();
  private readonly rideFixEvents = createEmitter<Fix>();
  private readonly headingEvents = createEmitter<number>();

  subscribeToRideFixes = this.rideFixEvents.subscribe;
  watchHeading = this.headingEvents.subscribe;
  emitHeading = this.headingEvents.emit;

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestForegroundPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      const refusal = this.permission === 'undetermined' ? 'denied' : 'blocked';
      this.permission = this.promptAnswer === 'allow' ? 'foreground' : refusal;
    }
    return this.permission;
  }

  async requestBackgroundPermission(): Promise<LocationPermission> {
    if (this.permission === 'foreground' && this.promptAnswer === 'allow')
      this.permission = 'background';
    return this.permission;
  }

  watchPosition(listener: (fix: Fix) => void): () => void {
    if (this.lastFix) listener(this.lastFix);
    return this.positionEvents.subscribe(listener);
  }

  async startRideUpdates(): Promise<void> {
    this.isRideUpdating = true;
  }

  async stopRideUpdates(): Promise<void> {
    this.isRideUpdating = false;
  }

  setPermission(permission: LocationPermission): void {
    this.permission = permission;
  }

  emitFix(fields: Coordinate & Partial<Fix>): void {
    const fix = {
      accuracyM: 5,
      speedMps: null,
      courseDeg: null,
      timestampMs: Date.now(),
      ...fields,
    };
    this.lastFix = fix;
    this.positionEvents.emit(fix);
    if (this.isRideUpdating) this.rideFixEvents.emit(fix);
  }
}
