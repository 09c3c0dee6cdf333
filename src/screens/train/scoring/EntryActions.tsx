import { Undo2 } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useScreenSize } from '../../../components/useScreenSize';
import { useVoiceEntry } from '../../../hooks/train/useVoiceEntry';
import { ScanButton } from '../scan/ScanButton';
import { VoiceButton } from '../voice/VoiceButton';
import type { EntryProps } from './ArrowInput';

export function EntryActions({
  session,
  openEnd,
  entry,
}: EntryProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoiceEntry(session.id, openEnd, entry.enterArrows);
  const { isShort } = useScreenSize();
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);

  function toggleListening(): void {
    setIsNoticeDismissed(false);
    void voice.toggleListening();
  }

  return (
    <>
      {voice.isMicDenied && !isShort && <PermissionBanner name="mic" />}
      {/* On a short screen the banner would cover the keypad's last row. */}
      {voice.isMicDenied && isShort && !isNoticeDismissed && (
        <Sheet
          title={t('voice.start')}
          onClose={() => setIsNoticeDismissed(true)}
        >
          <PermissionBanner name="mic" />
        </Sheet>
      )}
      <Row>
        <IconButton
          variant="filled"
          icon={Undo2}
          label={t('train.scoring.undo')}
          disabled={openEnd.end.arrows.length === 0}
          onPress={entry.undoLastArrow}
        />
        <VoiceButton
          isListening={voice.isListening}
          onPress={toggleListening}
        />
        {/* A scan adds to a stored session, which a live competition card is not. */}
        {session.origin !== 'competition' && (
          <ScanButton
            sessionId={session.id}
            isEndFull={openEnd.remainingArrowCount === 0}
          />
        )}
        <Button
          label={t(
            openEnd.end.isSighter
              ? 'train.scoring.confirmSighters'
              : 'train.scoring.confirmEnd',
          )}
          disabled={!openEnd.canConfirm}
          onPress={entry.confirmOpenEnd}
          style={styles.confirm}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  confirm: { flex: 1 },
});
