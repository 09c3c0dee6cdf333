import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stage } from '../../archery/session';
import {
  READING_DECIMALS,
  resolveStageSightMarks,
} from '../../archery/sightMarks';
import { getDistanceLabel } from '../../i18n/archeryLabels';
import { useFormat } from '../useFormat';
import { useToast } from '../useToast';
import { useBowSetup } from './useEquipment';

/** The short label of the set-up's sight mark for `stage`, if it has one. A change of mark is also announced. */
export function useStageSightMark(
  bowSetupId: string | null,
  stage: Stage | undefined,
): string | undefined {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { showToast } = useToast();
  const savedMarks = useBowSetup(bowSetupId)?.sightMarks;

  const texts = useMemo(() => {
    const marks =
      savedMarks && stage && resolveStageSightMarks(savedMarks, stage);
    if (!marks) {
      return null;
    }
    const kind = marks.some(mark => mark.isEstimate) ? 'estimated' : 'saved';
    const values = {
      distance: getDistanceLabel(t, stage),
      reading: marks
        .map(mark => formatNumber(mark.reading, READING_DECIMALS))
        .join(' / '),
    };
    return {
      label: t(`equipment.marks.${kind}Short`, values),
      announcement: t(`equipment.marks.${kind}`, values),
    };
  }, [savedMarks, stage, t, formatNumber]);

  const announcement = texts?.announcement;
  const previousAnnouncement = useRef(announcement);
  useEffect(() => {
    if (announcement && announcement !== previousAnnouncement.current) {
      previousAnnouncement.current = announcement;
      showToast(announcement);
    }
  }, [announcement, showToast]);

  return texts?.label;
}
