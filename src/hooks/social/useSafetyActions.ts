import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Ban, Flag, type LucideIcon } from '../../icons';
import { useTranslation } from 'react-i18next';
import type { ReportTarget } from '../../contract/moderation';
import { blockPerson, type Person } from '../../contract/people';
import { useAccount } from '../useAccount';
import { useConfirmation } from '../useConfirmation';
import { useToast } from '../useToast';

interface SafetyAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

/** The menu actions that report `target` and block its author. There are none for the user's own content. */
export function useSafetyActions(
  target: ReportTarget,
  author: Person,
  onBlocked?: () => void,
): SafetyAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, api, responseCache } = useAccount();
  const requestConfirmation = useConfirmation();
  const { showToast, showError } = useToast();
  const block = useMutation({
    async mutationFn() {
      await api.call(blockPerson, { params: { id: author.id } });
      await responseCache.evictResponses(author.id);
    },
    onError: error => showError(error),
  });
  const name = author.displayName;

  function handleBlocked(): void {
    showToast(t('profile.block.done'));
    onBlocked?.();
  }

  async function requestBlock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.block.title', { name }),
      message: t('profile.block.message'),
      confirmLabel: t('profile.block.confirm'),
    });
    if (isConfirmed) {
      block.mutate(undefined, { onSuccess: handleBlocked });
    }
  }

  if (author.id === userId) {
    return [];
  }
  return [
    {
      label: t(`feed.report.titles.${target.kind}`),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { target, author }),
    },
    {
      label: t('profile.block.action', { name }),
      icon: Ban,
      isDestructive: true,
      onPress: requestBlock,
    },
  ];
}
