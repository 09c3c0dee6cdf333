import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

const DOUBLE_TAP_INTERVAL_MS = 500;

function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.code === 'too_small') {
    return t(
      issue.origin === 'string'
        ? 'common.validation.required'
        : 'common.validation.tooSmall',
    );
  }
  if (issue.code === 'too_big') {
    const maximum = Number(issue.maximum);
    return t(
      issue.origin === 'string'
        ? 'common.validation.tooLong'
        : 'common.validation.tooLarge',
      { maximum },
    );
  }
  const isMissing = issue.input === null || issue.input === undefined;
  return t(
    isMissing ? 'common.validation.required' : 'common.validation.invalid',
  );
}

/**
 * A react-hook-form form that validates with a contract schema and translates its errors.
 * A double tap submits it once.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => describeIssue(issue, t) }),
  });
  const lastSubmission = useRef({ json: '', atMs: 0 });

  return {
    ...form,
    // Validation is asynchronous, so a second tap can arrive before the button is disabled.
    handleSubmit: (onValid, onInvalid) =>
      form.handleSubmit((values, event) => {
        const previous = lastSubmission.current;
        const submission = {
          json: JSON.stringify(values),
          atMs: performance.now(),
        };
        if (
          submission.json === previous.json &&
          submission.atMs - previous.atMs < DOUBLE_TAP_INTERVAL_MS
        ) {
          return undefined;
        }
        lastSubmission.current = submission;
        return onValid(values, event);
      }, onInvalid),
  };
}
