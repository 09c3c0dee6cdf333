import { useNavigation } from '@react-navigation/native';
import { Ellipsis, Trash2 } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import { IconButton } from '../../../components/IconButton';
import type { Person } from '../../../contract/people';
import { deleteStory } from '../../../contract/stories';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useSafetyActions } from '../../../hooks/social/useSafetyActions';
import { useAccount } from '../../../hooks/useAccount';

interface Props {
  storyId: string;
  author: Person;
  onOpen(): void;
}

export function StoryMenu({ storyId, author, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const safetyActions = useSafetyActions(
    { kind: 'story', id: storyId },
    author,
    navigation.goBack,
  );
  const confirmDeletion = useConfirmedMutation(deleteStory);

  function requestDeletion(): Promise<void> {
    return confirmDeletion(
      { params: { id: storyId } },
      {
        title: t('feed.stories.deleteTitle'),
        message: t('feed.stories.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
    );
  }

  return (
    <ActionMenu
      title={t('feed.stories.seen', { name: author.displayName })}
      actions={[
        ...safetyActions,
        author.id === userId && {
          label: t('feed.stories.delete'),
          icon: Trash2,
          isDestructive: true,
          onPress: requestDeletion,
        },
      ]}
      renderTrigger={openMenu => (
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={() => {
            onOpen();
            openMenu();
          }}
        />
      )}
    />
  );
}
