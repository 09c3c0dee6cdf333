import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { faceByCode } from '../../../../archery/faces';
import {
  computeGroupCenter,
  computeMeanRadius,
  getPositionedArrows,
  groupEndsByTarget,
  MIN_GROUP_ARROW_COUNT,
  type TargetGroup,
} from '../../../../archery/groups';
import type { Session } from '../../../../archery/session';
import { hasTrueScale } from '../../../../archery/targets';
import { AppText } from '../../../../components/AppText';
import { ChipGroup } from '../../../../components/ChipGroup';
import { Row } from '../../../../components/Row';
import { SelectField } from '../../../../components/SelectField';
import { useFormat } from '../../../../hooks/useFormat';
import {
  getDistanceLabel,
  getTargetLabel,
} from '../../../../i18n/archeryLabels';
import { getOffsetLabels } from '../../../../i18n/offsetLabels';
import { Heatmap } from './Heatmap';

const MAX_CHIP_COUNT = 4;

function Measurement({
  label,
  lines,
}: {
  label: string;
  lines: string[];
}): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${lines.join(', ')}`}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      {lines.map(line => (
        <AppText key={line} variant="label">
          {line}
        </AppText>
      ))}
    </View>
  );
}

function TooFewArrows(): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <AppText>{t('analysis.heatmap.tooFewArrows')}</AppText>
      <AppText variant="caption" tone="muted">
        {t('analysis.heatmap.tooFewArrowsHint')}
      </AppText>
    </View>
  );
}

function GroupView({ group }: { group: TargetGroup }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const face = faceByCode(group.faceCode);
  const points = getPositionedArrows(group.ends);
  const center = computeGroupCenter(points);
  const meanRadius = computeMeanRadius(points);
  if (center === null || meanRadius === null) {
    return <TooFewArrows />;
  }
  const centerCm = { x: center.x * face.radiusCm, y: center.y * face.radiusCm };
  const centerLabels = hasTrueScale(face)
    ? getOffsetLabels(t, formatNumber, centerCm, 'positionCm')
    : getOffsetLabels(t, formatNumber, center, 'side');
  const meanRadiusCm = formatNumber(meanRadius * face.radiusCm, 1);

  return (
    <Row style={styles.row}>
      <View style={styles.heatmap}>
        <Heatmap face={face} points={points} center={center} />
      </View>
      <View style={styles.measurements}>
        <Measurement
          label={t('analysis.heatmap.groupCenter')}
          lines={
            centerLabels.length > 0
              ? centerLabels.map(label => label.text)
              : [t('analysis.heatmap.centered')]
          }
        />
        {hasTrueScale(face) && (
          <Measurement
            label={t('analysis.heatmap.meanRadius')}
            lines={[t('archery.units.cm', { value: meanRadiusCm })]}
          />
        )}
        <AppText variant="caption" tone="muted">
          {t('analysis.heatmap.placed', { count: points.length })}
        </AppText>
      </View>
    </Row>
  );
}

interface TargetPickerProps {
  groups: TargetGroup[];
  /** An index in `groups`. */
  value: number;
  onChange(index: number): void;
}

function TargetPicker({
  groups,
  ...selection
}: TargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const label = t('analysis.heatmap.target');
  const distances = groups.map(group => getDistanceLabel(t, group));
  const fitsChips =
    groups.length <= MAX_CHIP_COUNT &&
    new Set(distances).size === groups.length;
  return fitsChips ? (
    <ChipGroup
      {...selection}
      label={label}
      isLabelHidden
      layout="equal"
      options={groups.map((_, index) => index)}
      getOptionLabel={index => distances[index] ?? ''}
    />
  ) : (
    <SelectField
      {...selection}
      label={label}
      options={groups.map((group, index) => ({
        value: index,
        label: getTargetLabel(t, group),
      }))}
    />
  );
}

/** The heatmap and group center of each distance and face. */
export function GroupSection({ session }: { session: Session }): ReactElement {
  const [chosenIndex, setChosenIndex] = useState<number>();
  const groups = groupEndsByTarget(session);
  const groupIndex =
    chosenIndex ??
    groups.findIndex(
      ({ ends }) => getPositionedArrows(ends).length >= MIN_GROUP_ARROW_COUNT,
    );
  const group = groups[groupIndex];
  if (!group) {
    return <TooFewArrows />;
  }
  return (
    <>
      {groups.length > 1 && (
        <TargetPicker
          groups={groups}
          value={groupIndex}
          onChange={setChosenIndex}
        />
      )}
      <GroupView group={group} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12 },
  heatmap: { flex: 5, maxWidth: 320 },
  measurements: { flex: 3, gap: 12 },
});
