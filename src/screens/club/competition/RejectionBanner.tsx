import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { competitionParamsSchema } from '../../../contract/competitions';
import { useAccount } from '../../../hooks/useAccount';
import { useErrorText } from '../../../hooks/useErrorText';

/** The latest queued write to this competition that the server has refused. */
export function RejectionBanner({
  competitionId,
}: {
  competitionId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const rejectedWrite = useStore(useAccount().outbox.store, ({ writes }) =>
    writes
      .filter(
        ({ rejection, input }) =>
          rejection &&
          competitionParamsSchema.safeParse(input.params).data
            ?.competitionId === competitionId,
      )
      .at(-1),
  );
  if (!rejectedWrite) {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={getErrorText(rejectedWrite.rejection)}
      action={{
        label: t('sync.review'),
        onPress: () => navigation.navigate('Sync'),
      }}
    />
  );
}
