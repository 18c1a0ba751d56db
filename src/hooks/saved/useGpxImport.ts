import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/feedback/toast';
import { GpxError } from '@/gpx/gpxError';
import {
  MAX_GPX_BYTES,
  MAX_TRACK_LENGTH_M,
  MIN_TRACK_LENGTH_M,
} from '@/gpx/readTrack';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { MAX_SAVED_ROUTE_COUNT } from '@/offline/savedRoute';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { selectIsRiding } from '@/store/ride/rideSlice';
import { importGpx, type ImportResult } from '@/store/savedRoutes/importGpx';
import { formatByteCount } from '@/utils/format';

export type ImportStatus =
  | { kind: 'idle' }
  | { kind: 'importing'; fileName: string }
  | { kind: 'failed' | 'notice'; title: string; message: string };

export interface GpxImport {
  status: ImportStatus;
  /** Of the running import, from 0 to 1. */
  progress: number;
  startImport(): Promise<void>;
  dismissStatus(): void;
}

const IDLE: ImportStatus = { kind: 'idle' };
/** Each step renders the screen again. */
const PROGRESS_STEP_COUNT = 20;

export function useGpxImport(): GpxImport {
  const { t } = useTranslation();
  const { documents } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const formatDistance = useDistanceFormat();
  const [status, setStatus] = useState(IDLE);
  const [progress, setProgress] = useState(0);

  function describeError(error: unknown, fileName: string): string {
    if (!(error instanceof GpxError)) return t('gpx.errors.unexpected');
    const { sizeBytes = 0, lengthM = 0, pointNumber = 0 } = error.details;
    return t(`gpx.errors.${error.code}`, {
      fileName,
      pointNumber,
      size: formatByteCount(sizeBytes),
      maxSize: formatByteCount(MAX_GPX_BYTES),
      length: formatDistance(lengthM),
      minLength: formatDistance(MIN_TRACK_LENGTH_M),
      maxLength: formatDistance(MAX_TRACK_LENGTH_M),
    });
  }

  function reportResult(result: ImportResult): void {
    if (result.outcome === 'limitReached') {
      setStatus({
        kind: 'failed',
        title: t('offline.limit.title'),
        message: t('offline.limit.message', { count: MAX_SAVED_ROUTE_COUNT }),
      });
      return;
    }
    const { outcome, savedRoute, tourCount } = result;
    const notes = [
      tourCount > 1 && t('gpx.longestOfSeveral', { count: tourCount }),
      result.hasUndecodableName && t('gpx.undecodableName'),
      result.wasServerUnreachable && t('gpx.serverUnreachable'),
    ].filter(Boolean);
    const title =
      outcome === 'saved'
        ? t('gpx.imported')
        : t('offline.alreadySaved', { name: savedRoute.name });
    if (notes.length > 0) {
      setStatus({ kind: 'notice', title, message: notes.join(' ') });
      return;
    }
    setStatus(IDLE);
    // The rider may have moved on, or started a ride, during a slow import.
    const opensRoute = navigation.isFocused();
    if (opensRoute) {
      navigation.navigate('SavedRoute', { savedRouteId: savedRoute.id });
    }
    // During a ride, the toast would cover the instruction.
    const showsToast = opensRoute
      ? outcome === 'alreadySaved'
      : !selectIsRiding(store.getState());
    if (showsToast) showToast({ message: title });
  }

  function reportProgress(fraction: number): void {
    setProgress(
      Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
    );
  }

  async function startImport(): Promise<void> {
    let fileName = '';
    try {
      const document = await documents.pickDocument();
      if (!document) return;
      fileName = document.name;
      setProgress(0);
      setStatus({ kind: 'importing', fileName });
      reportResult(await dispatch(importGpx(document, reportProgress)));
    } catch (error) {
      setStatus({
        kind: 'failed',
        title: t('gpx.failedTitle'),
        message: describeError(error, fileName),
      });
    }
  }

  return {
    status,
    progress,
    startImport,
    dismissStatus: () => setStatus(IDLE),
  };
}
