import { en } from './en';
import { i18n, type Namespace } from './i18n';

interface CodedError {
  code: string;
  detail?: string;
  params?: Record<string, unknown>;
}

const namespaces = Object.keys(en) as Namespace[];

function isCodedError(error: unknown): error is CodedError {
  return typeof error === 'object' && error !== null && 'code' in error;
}

/**
 * Returns the user's text for an API error, from the first `errors` map that has its `code`,
 * starting with `preferredNamespace`. A code without a text falls back to the server's `detail`.
 */
export function translateError(error: unknown, preferredNamespace: Namespace = 'common'): string {
  if (!isCodedError(error)) {
    return i18n.t('errors.unknown');
  }
  // The `detail` of a 404 names a table and an id, so it is not shown.
  const isNotFound = error.code.endsWith('_not_found');
  return i18n.t(`errors.${error.code}`, {
    ns: [preferredNamespace, ...namespaces],
    defaultValue: isNotFound
      ? i18n.t('errors.not_found')
      : error.detail || i18n.t('errors.unknown'),
    replace: error.params ?? {},
  });
}
