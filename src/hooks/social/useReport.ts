import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  createReport,
  type ReportReason,
  type ReportTarget,
} from '../../contract/moderation';
import { blockPerson } from '../../contract/people';
import { useAccount } from '../useAccount';
import { useToast } from '../useToast';

interface ReportInput {
  reason: ReportReason;
  shouldBlock: boolean;
}

interface ReportFlow {
  isSending: boolean;
  sendReport(input: ReportInput): void;
}

export function useReport(target: ReportTarget, authorId: string): ReportFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, responseCache } = useAccount();
  const { showToast, showError } = useToast();

  const { mutate, isPending } = useMutation({
    async mutationFn({ reason, shouldBlock }: ReportInput) {
      // The block comes first, so that it holds even if the reported content is gone.
      if (shouldBlock) {
        await api.call(blockPerson, { params: { id: authorId } });
        await responseCache.evictResponses(authorId);
      }
      await api.call(createReport, { body: { target, reason } });
    },
    onError: error => showError(error),
  });

  function handleSent(): void {
    showToast(t('feed.report.sent'));
    navigation.goBack();
  }

  return {
    isSending: isPending,
    sendReport: input => mutate(input, { onSuccess: handleSent }),
  };
}
