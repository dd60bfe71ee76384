import { ApiError, type FailureReason } from './api';
import { i18n } from './i18n';

export const reasonMessage = (reason: FailureReason) =>
  reason === 'unreachable' ? i18n.t('common.noAnswer') : i18n.t(`common.refusal.${reason}`);

/** Words whatever was thrown, in the reader's language. */
export const errorMessage = (error: unknown) =>
  error instanceof ApiError ? reasonMessage(error.reason) : i18n.t('common.unexpected');
