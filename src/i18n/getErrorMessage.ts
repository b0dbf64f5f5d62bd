import i18next from 'i18next';

import { ApiError } from '../services/api/apiError';

/** Returns the cause of `error` in the learner's words. */
export function getErrorMessage(error: unknown): string {
  const t = i18next.getFixedT(null, 'app', 'errors');
  if (!(error instanceof ApiError)) {
    return t('unexpected');
  }
  if (error.status === null) {
    return t('unreachable');
  }
  if (error.code === 'editor_required') {
    return t('editorRequired');
  }
  if (error.code === 'pro_required') {
    return t('proRequired');
  }
  if (error.status === 404) {
    return t('notFound');
  }
  if (error.status === 422) {
    return t('invalid', { cause: error.issues[0]?.message ?? error.message });
  }
  if (error.status === 429) {
    return t('rateLimited');
  }
  return error.status >= 500 ? t('server') : t('unexpected');
}
