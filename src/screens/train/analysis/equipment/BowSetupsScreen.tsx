import { useNavigation } from '@react-navigation/native';
import { BowArrow } from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { ListRow } from '../../../../components/ListRow';
import { Screen } from '../../../../components/Screen';
import { EQUIPMENT_LIMITS } from '../../../../contract/equipment';
import { useEquipment } from '../../../../hooks/analysis/useEquipment';
import { describeSetup } from './describeSetup';

export function BowSetupsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setups } = useEquipment();
  const maximum = EQUIPMENT_LIMITS.maxSetups;

  return (
    <Screen
      title={t('equipment.title')}
      footer={
        setups.length < maximum ? (
          <Button
            label={t('equipment.add')}
            onPress={() =>
              navigation.navigate('EditBowSetup', { setupId: null })
            }
          />
        ) : (
          <Banner message={t('equipment.errors.tooManySetups', { maximum })} />
        )
      }
    >
      {setups.length === 0 && (
        <EmptyState
          icon={BowArrow}
          title={t('equipment.emptyTitle')}
          message={t('equipment.emptyMessage')}
        />
      )}
      {setups.map(setup => (
        <ListRow
          key={setup.id}
          icon={BowArrow}
          title={setup.name}
          subtitle={describeSetup(t, setup)}
          onPress={() => navigation.navigate('BowSetup', { setupId: setup.id })}
        />
      ))}
    </Screen>
  );
}
