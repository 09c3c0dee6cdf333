import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { Pencil, SearchX, Trash2 } from '../../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BowSetup } from '../../../../archery/equipment';
import type { ResolvedSightMark } from '../../../../archery/sightMarks';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { IconButton } from '../../../../components/IconButton';
import { Screen } from '../../../../components/Screen';
import {
  useBowSetup,
  useEquipment,
} from '../../../../hooks/analysis/useEquipment';
import { useConfirmation } from '../../../../hooks/useConfirmation';
import { describeSetup } from './describeSetup';
import { SightMarkSheet } from './SightMarkSheet';
import { SightMarkTable } from './SightMarkTable';

function BowSetupDetail({ setup }: { setup: BowSetup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { removeSetup } = useEquipment();
  const requestConfirmation = useConfirmation();
  const [editor, setEditor] = useState<{ mark: ResolvedSightMark | null }>();

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('equipment.deleteTitle', { name: setup.name }),
      message: t('equipment.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      navigation.goBack();
      removeSetup(setup.id);
    }
  }

  return (
    <Screen
      title={setup.name}
      subtitle={describeSetup(t, setup)}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('equipment.edit')}
            onPress={() =>
              navigation.navigate('EditBowSetup', { setupId: setup.id })
            }
          />
          <IconButton
            icon={Trash2}
            label={t('equipment.delete')}
            onPress={requestDeletion}
          />
        </>
      }
      footer={
        <Button
          label={t('equipment.marks.add')}
          onPress={() => setEditor({ mark: null })}
        />
      }
    >
      <SightMarkTable
        savedMarks={setup.sightMarks}
        onSelect={mark => setEditor({ mark })}
      />
      {editor && (
        <SightMarkSheet
          setup={setup}
          mark={editor.mark}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Screen>
  );
}

export function BowSetupScreen({
  route,
}: StaticScreenProps<{ setupId: string }>): ReactElement {
  const { t } = useTranslation();
  const setup = useBowSetup(route.params.setupId);
  return setup ? (
    <BowSetupDetail setup={setup} />
  ) : (
    <Screen title={t('equipment.setup')}>
      <EmptyState icon={SearchX} title={t('equipment.missing')} />
    </Screen>
  );
}
