import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { useTheme } from '../theme';
import { Card } from './Card';
import { TitleBlock } from './TitleBlock';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The system's switch is smaller than a thumb, so its label toggles it too. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <TitleBlock title={title} subtitle={subtitle} />
      </Pressable>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.border, true: colors.action }}
        thumbColor={colors.onAction}
        style={styles.control}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, paddingVertical: 0, paddingLeft: 0 },
  label: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  control: { alignSelf: 'center' },
});
