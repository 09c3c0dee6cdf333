import { Ellipsis, type LucideIcon } from '../icons';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { LabeledAction } from './Banner';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends LabeledAction {
  icon: LucideIcon;
  isDestructive?: boolean;
}

interface Props {
  title: string;
  /** False entries are skipped, so that actions can be conditional. */
  actions: (MenuAction | false)[];
  /** Replaces the default "more" button. */
  renderTrigger?(openMenu: () => void): ReactElement;
}

/** A button that opens a sheet of actions. */
export function ActionMenu({
  title,
  actions,
  renderTrigger,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const deferredAction = useRef<MenuAction | null>(null);

  function openMenu(): void {
    deferredAction.current = null;
    setIsOpen(true);
  }

  function selectAction(action: MenuAction): void {
    setIsOpen(false);
    if (Platform.OS === 'ios') {
      // iOS cannot present a picker or another sheet until this one is dismissed.
      deferredAction.current = action;
    } else {
      action.onPress();
    }
  }

  return (
    <>
      {renderTrigger?.(openMenu) ?? (
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={openMenu}
        />
      )}
      <Sheet
        title={title}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        onDismiss={() => deferredAction.current?.onPress()}
      >
        {actions
          .filter(action => action !== false)
          .map(action => (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              isDestructive={action.isDestructive}
              trailing={null}
              onPress={() => selectAction(action)}
            />
          ))}
      </Sheet>
    </>
  );
}
