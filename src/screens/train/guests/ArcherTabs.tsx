import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Session } from '../../../archery/session';
import { computeTotals } from '../../../archery/totals';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../../../theme';

const MAX_FONT_SCALE = 1.3;

interface Props {
  /** `label` replaces the guest's name. */
  cards: (Session & { label?: string })[];
  selectedId: string;
  onSelect(sessionId: string): void;
}

/** Whose card is on show, with every archer's total. */
export function ArcherTabs({
  cards,
  selectedId,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.tabs}>
      {cards.map(card => {
        const isSelected = card.id === selectedId;
        const textProps = {
          tone: isSelected ? 'onAction' : 'muted',
          numberOfLines: 1,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
        } as const;
        return (
          <Touchable
            key={card.id}
            role="tab"
            aria-selected={isSelected}
            disabled={card.finishedAt !== null}
            onPress={() => onSelect(card.id)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText variant="caption" {...textProps} style={styles.text}>
              {card.label ?? card.guest?.name ?? t('transfer.guests.me')}
            </AppText>
            <AppText variant="label" {...textProps} style={styles.text}>
              {computeTotals(card).total}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tabs: { gap: 6 },
    tab: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: 4,
      borderRadius: RADII.chip,
      backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.action },
    text: { textAlign: 'center' },
  }),
);
