import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AGE_GROUPS,
  GENDERS,
  isUnder18,
  type CategoryDetails,
} from '../../archery/category';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { categoryDetailsSchema } from '../../contract/users';
import { useUser } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const DEFAULT_CATEGORY: CategoryDetails = {
  gender: 'open',
  ageGroup: 'adult',
  isLongbow: false,
};

export function CategoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, editProfile } = useUser();
  const form = useSchemaForm(
    categoryDetailsSchema,
    user.category ?? DEFAULT_CATEGORY,
  );
  const values = form.watch();
  const becomesMinor = isUnder18(values.ageGroup) && !user.isMinor;

  const saveCategory = form.handleSubmit(category => {
    editProfile({
      category,
      ...(becomesMinor && { isMinor: true, isPrivate: true }),
    });
    navigation.goBack();
  });

  function removeCategory(): void {
    editProfile({ category: null });
    navigation.goBack();
  }

  return (
    <Screen
      title={t('stats.category.title')}
      footer={<Button label={t('common.save')} onPress={saveCategory} />}
    >
      <AppText tone="muted">{t('stats.category.explanation')}</AppText>
      <ChipGroup
        label={t('stats.category.gender')}
        layout="equal"
        options={GENDERS}
        getOptionLabel={gender => t(`stats.category.genders.${gender}`)}
        value={values.gender}
        onChange={gender => form.setValue('gender', gender)}
      />
      <ChipGroup
        label={t('stats.category.ageGroup')}
        layout="grid"
        options={AGE_GROUPS}
        getOptionLabel={ageGroup => t(`stats.category.ageGroups.${ageGroup}`)}
        value={values.ageGroup}
        onChange={ageGroup => form.setValue('ageGroup', ageGroup)}
      />
      {becomesMinor && <Banner message={t('stats.category.minorNotice')} />}
      <SwitchRow
        title={t('stats.category.longbow')}
        subtitle={t('stats.category.longbowHint')}
        value={values.isLongbow}
        onChange={isLongbow => form.setValue('isLongbow', isLongbow)}
      />
      {user.category && (
        <Button
          variant="plain"
          label={t('stats.category.remove')}
          onPress={removeCategory}
        />
      )}
    </Screen>
  );
}
