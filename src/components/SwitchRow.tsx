import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../theme';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.border, true: colors.action }}
          thumbColor={colors.onAction}
        />
      }
    />
  );
}
