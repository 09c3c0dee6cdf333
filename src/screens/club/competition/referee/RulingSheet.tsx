import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { isSameScore } from '../../../../archery/competition/card';
import { faceByCode } from '../../../../archery/faces';
import { getScoreKey } from '../../../../archery/scoring';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { ChipGroup } from '../../../../components/ChipGroup';
import { FormTextField } from '../../../../components/FormFields';
import { ScoreDisc } from '../../../../components/scoring/ScoreDisc';
import { Sheet } from '../../../../components/Sheet';
import { Touchable } from '../../../../components/Touchable';
import {
  resolveArrow,
  rulingRequestSchema,
  type RulingRequest,
} from '../../../../contract/competitionCards';
import type { ArrowUnderReview } from '../../../../hooks/competition/refereeing';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { translateLabel } from '../../../../i18n/archeryLabels';
import { getArrowLabel } from '../../../../i18n/competitionLabels';
import { createThemedStyles } from '../../../../theme';

const COMMON_REASONS = [
  'touchesLine',
  'missesLine',
  'enteredWrongly',
  'outOfTime',
] as const;
const reasonSchema = rulingRequestSchema.pick({ reason: true });

interface Props {
  arrow: ArrowUnderReview;
  isSaving: boolean;
  onSubmit(ruling: RulingRequest): void;
  onClose(): void;
}

/** Approves or changes one arrow. Render it only while it is open. */
export function RulingSheet({
  arrow,
  isSaving,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { endIndex, arrowIndex, score: oldScore } = arrow;
  // A retry keeps the id and is logged once; choosing another score makes a new ruling.
  const [choice, setChoice] = useState(() => ({
    id: createUuid(),
    newScore: oldScore,
  }));
  const form = useSchemaForm(reasonSchema, { reason: '' });
  const submitForm = form.handleSubmit(({ reason }) =>
    onSubmit({ ...choice, endIndex, arrowIndex, oldScore, reason }),
  );
  const face = faceByCode(arrow.faceCode);
  const scoreLabels = {
    oldScore: translateLabel(t, getScoreKey(face, oldScore)),
    newScore: translateLabel(t, getScoreKey(face, choice.newScore)),
  };
  const submitLabel = t(
    isSameScore(oldScore, choice.newScore)
      ? 'competition.rulings.approve'
      : 'competition.rulings.change',
    scoreLabels,
  );

  return (
    <Sheet
      title={arrow.archerLabel}
      onClose={onClose}
      footer={
        <Button label={submitLabel} isLoading={isSaving} onPress={submitForm} />
      }
    >
      <AppText tone="muted">{getArrowLabel(t, arrow)}</AppText>
      <View
        role="radiogroup"
        aria-label={getArrowLabel(t, arrow)}
        style={styles.scores}
      >
        {face.keys.map(key => {
          const isSelected = isSameScore(key, choice.newScore);
          return (
            <Touchable
              key={key.label}
              role="radio"
              aria-label={translateLabel(t, key)}
              aria-checked={isSelected}
              onPress={() =>
                setChoice({
                  id: createUuid(),
                  newScore: { value: key.value, isX: key.isX },
                })
              }
              style={[styles.score, isSelected && styles.selectedScore]}
            >
              <ScoreDisc scoreKey={key} size={46} />
            </Touchable>
          );
        })}
      </View>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('competition.rulings.reason')}
        hint={t('competition.rulings.reasonHint')}
      />
      <ChipGroup
        label={t('competition.rulings.commonReasons')}
        isLabelHidden
        layout="grid"
        options={COMMON_REASONS.map((name): string =>
          t(`competition.rulings.reasons.${name}`),
        )}
        getOptionLabel={reason => reason}
        value={form.watch('reason')}
        onChange={reason =>
          form.setValue('reason', reason, { shouldValidate: true })
        }
      />
    </Sheet>
  );
}

/** A RulingSheet for an arrow of the round itself. */
export function CardRulingSheet({
  competitionId,
  arrow,
  onClose,
}: Pick<Props, 'arrow' | 'onClose'> & { competitionId: string }): ReactElement {
  const mutation = useApiMutation(resolveArrow);
  const params = { competitionId, entryId: arrow.entryId };
  return (
    <RulingSheet
      arrow={arrow}
      isSaving={mutation.isPending}
      onSubmit={body =>
        mutation.mutate({ params, body }, { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    scores: { flexDirection: 'row', flexWrap: 'wrap' },
    score: {
      width: '16.6%',
      alignItems: 'center',
      paddingHorizontal: 3,
      paddingVertical: 6,
      borderRadius: 12,
    },
    selectedScore: { backgroundColor: colors.link },
  }),
);
