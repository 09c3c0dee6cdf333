import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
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
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [shouldBlock, setShouldBlock] = useState(false);

  return (
    <Screen
      title={t(`feed.report.titles.${target.kind}`)}
      subtitle={author.displayName}
      footer={
        <Button
          label={t('feed.report.send')}
          disabled={reason === null}
          isLoading={isSending}
          onPress={() => reason && sendReport({ reason, shouldBlock })}
        />
      }
    >
      <SectionTitle title={t('feed.report.reason')} />
      <View
        role="radiogroup"
        aria-label={t('feed.report.reason')}
        style={styles.reasons}
      >
        {REPORT_REASONS.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`feed.report.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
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

const styles = StyleSheet.create({
  reasons: { gap: 8, paddingBottom: 8 },
});
