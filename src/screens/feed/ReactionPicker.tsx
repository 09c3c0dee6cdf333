import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { REACTION_EMOJIS, type ReactionEmoji } from '../../contract/feed';
import { createThemedStyles, RADII } from '../../theme';

interface Props {
  value: ReactionEmoji | null;
  /** Receives null when the user taps the selected emoji. */
  onChange(emoji: ReactionEmoji | null): void;
}

export function ReactionPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={t('feed.reactions.title')}
      style={styles.row}
    >
      {REACTION_EMOJIS.map(emoji => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={emoji === value}
          onPress={() => onChange(emoji === value ? null : emoji)}
          style={[styles.option, emoji === value && styles.selected]}
        >
          <AppText variant="title" allowFontScaling={false}>
            {emoji}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 8 },
    option: {
      flex: 1,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.chip,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.action, borderColor: colors.action },
  }),
);
