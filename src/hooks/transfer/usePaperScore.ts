import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  createPaperSession,
  paperScoreSchema,
  type PaperScore,
} from '../../transfer/paperScore';
import { useAccount, useUser } from '../useAccount';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSchemaForm } from '../useSchemaForm';
import { useToast } from '../useToast';

export function usePaperScore(): {
  form: UseFormReturn<PaperScore>;
  saveScore(): Promise<void>;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessions } = useAccount();
  const { user } = useUser();
  const { showToast } = useToast();
  const form = useSchemaForm(paperScoreSchema, {
    bowType: user.bowType,
    date: new Date(),
    hitCount: null,
    goldCount: null,
    xCount: null,
  });
  const disableGuard = useDiscardGuard(typeof form.watch('total') === 'number');

  const saveScore = form.handleSubmit(values => {
    sessions.saveSession(
      createPaperSession(values, createUuid(), new Date().toISOString()),
    );
    disableGuard();
    showToast(t('transfer.paper.saved'));
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Train' }));
  });

  return { form, saveScore };
}
