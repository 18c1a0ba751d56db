import { i18n } from '@/i18n';

import { showToast } from './toast';

/** Tells the rider that a write to the phone's storage failed. */
export function showSaveFailure(): void {
  showToast({ icon: 'alert-circle', message: i18n.t('common.saveFailed') });
}
