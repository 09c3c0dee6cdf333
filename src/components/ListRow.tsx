import { ChevronRight, type LucideIcon } from '../icons';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, RADII, useTheme } from '../theme';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A pressable row shows a chevron when this is undefined. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = (
    <>
      {Icon ? (
        <Icon size={22} color={isDestructive ? colors.error : colors.link} />
      ) : (
        leading
      )}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        tone={isDestructive ? 'error' : 'text'}
      />
      {trailing === undefined && onPress ? (
        <ChevronRight size={20} color={colors.muted} />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function ListSeparator(): ReactElement {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 14,
      paddingVertical: 12,
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
    separator: { height: 8 },
  }),
);
