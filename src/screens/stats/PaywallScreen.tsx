import { useNavigation } from '@react-navigation/native';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { BadgeCheck } from '../../icons';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_SESSIONS_PER_MONTH } from '../../archery/freeTier';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useUser } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useFreeSessionsLeft } from '../../hooks/pro/useFreeSessionsLeft';
import { useIsPro } from '../../hooks/pro/useIsPro';
import { usePaywall } from '../../hooks/pro/usePaywall';
import { ProBenefits } from './ProBenefits';
import { ProOffers } from './ProOffers';

function FreeAllowance({
  sessionsLeft,
}: {
  sessionsLeft: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const limit = FREE_SESSIONS_PER_MONTH;
  const resetDate = formatDate(
    startOfMonth(addMonths(new Date(), 1)).toISOString(),
    { day: 'numeric', month: 'long' },
  );
  const title =
    sessionsLeft === 0
      ? t('pro.limitReached')
      : t('pro.allowance', { remaining: sessionsLeft, limit });
  return (
    <Card>
      <AppText variant="heading">{title}</AppText>
      <ProgressBar
        label={title}
        fraction={1 - sessionsLeft / limit}
        tone={sessionsLeft === 0 ? 'warning' : 'link'}
      />
      <AppText variant="caption" tone="muted">
        {t('pro.allowanceReset', { date: resetDate })}
      </AppText>
    </Card>
  );
}

function ProOfferScreen(): ReactElement {
  const { t } = useTranslation();
  const sessionsLeft = useFreeSessionsLeft();
  const paywall = usePaywall();
  const { outcome, pendingAction, startAction } = paywall;
  return (
    <Screen
      title={t('pro.title')}
      footer={
        <>
          {outcome && <Banner {...outcome} />}
          <ProOffers {...paywall} />
          <Button
            variant="plain"
            label={t('pro.restore')}
            disabled={pendingAction !== null}
            isLoading={pendingAction === 'restore'}
            onPress={() => startAction('restore')}
          />
        </>
      }
    >
      {typeof sessionsLeft === 'number' && (
        <FreeAllowance sessionsLeft={sessionsLeft} />
      )}
      <SectionTitle title={t('pro.benefitsTitle')} />
      <ProBenefits />
    </Screen>
  );
}

function ProActiveScreen({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  return (
    <Screen
      title={t('pro.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ListRow
        icon={BadgeCheck}
        title={t('pro.active')}
        subtitle={t('pro.paidUntil', { date: formatDate(expiresAt) })}
      />
      <ProBenefits />
    </Screen>
  );
}

export function PaywallScreen(): ReactElement {
  const isPro = useIsPro();
  const { user, refreshUser } = useUser();

  // The server can have refused a Pro route before the stored user shows the expiry or refund.
  useEffect(() => {
    void refreshUser();
  }, [refreshUser]);

  return isPro && user.proExpiresAt ? (
    <ProActiveScreen expiresAt={user.proExpiresAt} />
  ) : (
    <ProOfferScreen />
  );
}
