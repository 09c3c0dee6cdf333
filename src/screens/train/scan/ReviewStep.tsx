import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { Camera, Crop, Trash2 } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addArrows } from '../../../archery/sessionEditing';
import type { OpenEnd } from '../../../archery/sessionProgress';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { Photo } from '../../../hooks/scan/usePhotoScan';
import { useScanMarks, type ScanMarks } from '../../../hooks/scan/useScanMarks';
import { getFaceName } from '../../../i18n/archeryLabels';
import type { ScanResult } from '../../../scan/scanPhoto';
import type { SpotFit } from '../../../scan/spotFit';
import { Guidance, type GuidanceProps } from './Guidance';
import { MarkList } from './MarkList';
import { OutlineStep } from './OutlineStep';
import { ReviewPhoto } from './ReviewPhoto';

interface Props {
  sessionId: string;
  openEnd: OpenEnd;
  shaftMm: number;
  photo: Photo;
  result: ScanResult;
  onReadOutline(outline: SpotFit[]): void;
  onDiscardPhoto(): void;
}

/** The most urgent thing to tell the archer. `freeSlotCount` is negative with too many marks. */
function getGuidance(
  t: TFunction,
  { marks, selectedIndex }: ScanMarks,
  freeSlotCount: number,
): GuidanceProps {
  const createWarning = (message: string): GuidanceProps => ({
    message,
    isWarning: true,
  });
  const selectedFlag = marks[selectedIndex ?? -1]?.flag;
  const flaggedCount = marks.filter(mark => mark.flag).length;
  if (marks.length === 0) return createWarning(t('scan.noArrows'));
  if (freeSlotCount < 0)
    return createWarning(t('scan.extraMarks', { count: -freeSlotCount }));
  if (selectedFlag) return createWarning(t(`scan.flags.${selectedFlag}`));
  if (flaggedCount > 0)
    return createWarning(t('scan.flaggedMarks', { count: flaggedCount }));
  const message =
    freeSlotCount > 0
      ? t('scan.missingMarks', { count: freeSlotCount })
      : t('scan.hint');
  return { message, isWarning: false };
}

export function ReviewStep({
  sessionId,
  openEnd: currentEnd,
  shaftMm,
  photo,
  result,
  onReadOutline,
  onDiscardPhoto,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessions } = useAccount();
  const requestConfirmation = useConfirmation();
  const [isOutlining, setIsOutlining] = useState(false);
  // While the screen slides away it shows the end as it was, and takes no second tap.
  const [endBeforeSave, setEndBeforeSave] = useState<OpenEnd | null>(null);
  const openEnd = endBeforeSave ?? currentEnd;
  const { face } = openEnd;
  const editor = useScanMarks(result, openEnd, shaftMm);
  const { marks } = editor;
  const allowLeaving = useDiscardGuard(marks.length > 0);
  const freeSlotCount = openEnd.remainingArrowCount - marks.length;

  function saveMarks(): void {
    setEndBeforeSave(openEnd);
    const arrows = marks.map(mark => mark.arrow);
    sessions.editSession(sessionId, session => addArrows(session, arrows));
    allowLeaving();
    navigation.goBack();
  }

  async function discardPhoto(): Promise<void> {
    const mayDiscard =
      marks.length === 0 ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
      }));
    if (mayDiscard) onDiscardPhoto();
  }

  if (isOutlining) {
    return (
      <OutlineStep
        face={face}
        photo={photo}
        fit={result.fits[0]}
        onRead={onReadOutline}
        onCancel={() => setIsOutlining(false)}
      />
    );
  }
  return (
    <Screen
      title={t('scan.title')}
      subtitle={getFaceName(t, face)}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={Crop}
            label={t('scan.outline.adjust')}
            onPress={() => setIsOutlining(true)}
          />
          <IconButton
            icon={Camera}
            label={t('scan.newPhoto')}
            onPress={discardPhoto}
          />
        </>
      }
      footer={
        <Row>
          <IconButton
            variant="filled"
            icon={Trash2}
            label={t('scan.deleteMark')}
            disabled={editor.selectedIndex === null}
            onPress={editor.deleteSelectedMark}
          />
          <Button
            label={t('scan.confirm', { count: marks.length })}
            disabled={
              marks.length === 0 || freeSlotCount < 0 || endBeforeSave !== null
            }
            onPress={saveMarks}
            style={styles.confirm}
          />
        </Row>
      }
    >
      <ReviewPhoto
        face={face}
        photo={photo}
        fits={result.fits}
        editor={editor}
      />
      <MarkList editor={editor} emptySlotCount={Math.max(0, freeSlotCount)} />
      <Guidance {...getGuidance(t, editor, freeSlotCount)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  confirm: { flex: 1 },
});
