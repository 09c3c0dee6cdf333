import type { LucideIcon } from '../icons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { createThemedStyles, RADII, useTheme } from '../theme';

interface Props {
  icon: LucideIcon;
  title: string;
  /** An empty string reserves the line while its text loads. */
  subtitle?: string;
  onPress(): void;
}

export function Tile({
  icon: Icon,
  title,
  subtitle,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon size={22} color={colors.link} />
      <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.3}
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      paddingVertical: 12,
      paddingLeft: 10,
      paddingRight: 4,
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
    title: { marginTop: 4, fontSize: 14 },
    subtitle: { minHeight: 18 },
  }),
);
