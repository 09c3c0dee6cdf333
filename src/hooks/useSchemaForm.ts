import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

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

/** A react-hook-form form that validates with a contract schema and translates its errors. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => describeIssue(issue, t) }),
  });
}
