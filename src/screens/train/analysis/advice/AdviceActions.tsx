import { useNavigation } from '@react-navigation/native';
import { Lock } from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../../../archery/session';
import { Button } from '../../../../components/Button';
import { Columns } from '../../../../components/Row';
import { useCanOpenCoach } from '../../../../hooks/analysis/useCoachReplies';
import { useSightAdviceSheet } from '../../../../hooks/analysis/useSightAdviceSheet';
import { useIsPro } from '../../../../hooks/pro/useIsPro';
import { SightAdviceSheet } from './SightAdviceSheet';

export function AdviceActions({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const canOpenCoach = useCanOpenCoach(session.id);
  const sightAdvice = useSightAdviceSheet(session.bowType);

  return (
    <>
      <Columns>
        <Button
          variant="secondary"
          icon={isPro ? undefined : Lock}
          label={sightAdvice.title}
          onPress={sightAdvice.openSheet}
        />
        <Button
          icon={canOpenCoach ? undefined : Lock}
          label={t('coach.ask')}
          onPress={() =>
            canOpenCoach
              ? navigation.navigate('Coach', { sessionId: session.id })
              : navigation.navigate('Paywall')
          }
        />
      </Columns>
      {sightAdvice.isOpen && (
        <SightAdviceSheet session={session} sheet={sightAdvice} />
      )}
    </>
  );
}
