import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/EmptyState';
import type { PaywallFlow } from '../../hooks/pro/usePaywall';

/** A button for each plan, or the reason that there is none. */
export function ProOffers({
  statusQuery,
  pendingAction,
  startAction,
}: PaywallFlow): ReactElement {
  const { t } = useTranslation();
  const offers = statusQuery.data?.offers;
  if (!offers) {
    return statusQuery.isError ? (
      <Banner
        tone="error"
        message={t('pro.errors.storeFailed')}
        action={{ label: t('common.retry'), onPress: statusQuery.refetch }}
      />
    ) : (
      <LoadingState />
    );
  }
  if (offers.length === 0) {
    return <Banner message={t('pro.notSoldHere')} />;
  }
  return (
    <>
      {offers.map(({ plan, displayPrice }, index) => (
        <Button
          key={plan}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={t(`pro.subscribe.${plan}`, { price: displayPrice })}
          disabled={pendingAction !== null}
          isLoading={pendingAction === plan}
          onPress={() => startAction(plan)}
        />
      ))}
    </>
  );
}
