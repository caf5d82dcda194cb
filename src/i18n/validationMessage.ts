import { LIMITS } from '@domain/limits';
import type { z } from 'zod';

import { translateErrorCode } from './errorMessage';
import { i18n } from './i18n';

type Issue = z.core.$ZodRawIssue;

/** Words a custom check that names itself in `params.rule` or `params.code`, a key of `errors`. */
export function translateCustomIssue({ params, message }: z.core.$ZodIssueCustom): string {
  const code: unknown = params?.rule ?? params?.code;
  if (!params || typeof code !== 'string') {
    return message;
  }
  return translateErrorCode(code, params) ?? i18n.t('validation.invalid');
}

function translateTooSmall(issue: Extract<Issue, { code: 'too_small' }>): string {
  const limit = Number(issue.minimum);
  if (issue.origin === 'string') {
    return limit <= 1 ? i18n.t('validation.required') : i18n.t('validation.minLength', { limit });
  }
  if (issue.origin === 'array') {
    return i18n.t('validation.minItems', { limit });
  }
  return i18n.t(issue.inclusive ? 'validation.min' : 'validation.greaterThan', { limit });
}

function translateTooBig(issue: Extract<Issue, { code: 'too_big' }>): string {
  const limit = Number(issue.maximum);
  if (issue.origin === 'string') {
    return i18n.t('validation.maxLength', { limit });
  }
  if (issue.origin === 'array') {
    return i18n.t('validation.maxItems', { limit });
  }
  // This limit is in minor units, which users never see.
  if (limit >= LIMITS.amount) {
    return i18n.t('validation.amountTooLarge');
  }
  return i18n.t(issue.inclusive ? 'validation.max' : 'validation.lessThan', { limit });
}

/** A zod error map for the built-in checks. */
export function translateIssue(issue: Issue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return i18n.t('validation.required');
  }

  switch (issue.code) {
    case 'too_small':
      return translateTooSmall(issue);
    case 'too_big':
      return translateTooBig(issue);
    case 'invalid_format':
      return i18n.t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    case 'invalid_type':
      if (issue.expected === 'int') {
        return i18n.t('validation.integer');
      }
      return i18n.t(issue.expected === 'number' ? 'validation.number' : 'validation.invalid');
    default:
      return i18n.t('validation.invalid');
  }
}
