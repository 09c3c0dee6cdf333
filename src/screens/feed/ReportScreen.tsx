import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import {
  REPORT_REASONS,
  type ReportReason,
  type ReportTarget,
} from '../../contract/moderation';
import type { Person } from '../../contract/people';
import { useReport } from '../../hooks/social/useReport';

export function ReportScreen({
  route,
}: StaticScreenProps<{ target: ReportTarget; author: Person }>): ReactElement {
  const { target, author } = route.params;
  const { t } = useTranslation();
  const { isSending, sendReport } = useReport(target, author.id);
  const [reason, setReason] = useState<ReportReason>();
  const [shouldBlock, setShouldBlock] = useState(false);

  return (
    <Screen
      title={t(`feed.report.titles.${target.kind}`)}
      subtitle={author.displayName}
      footer={
        <Button
          label={t('feed.report.send')}
          disabled={reason === undefined}
          isLoading={isSending}
          onPress={() => reason && sendReport({ reason, shouldBlock })}
        />
      }
    >
      <ChipGroup<ReportReason>
        label={t('feed.report.reason')}
        layout="column"
        options={REPORT_REASONS}
        getOptionLabel={option => t(`feed.report.reasons.${option}`)}
        value={reason}
        onChange={setReason}
      />
      <SwitchRow
        title={t('feed.report.alsoBlock', { name: author.displayName })}
        value={shouldBlock}
        onChange={setShouldBlock}
      />
      <AppText variant="caption" tone="muted">
        {t('feed.report.notice')}
      </AppText>
    </Screen>
  );
}
