import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme, type ThemeColors } from '../theme';

export type TextTone = keyof Pick<
  ThemeColors,
  'text' | 'muted' | 'link' | 'error' | 'success' | 'warning' | 'onAction'
>;

interface Props extends TextProps {
  variant?: Exclude<keyof typeof styles, 'base'>;
  tone?: TextTone;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[styles.base, styles[variant], { color: colors[tone] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'] },
  display: { fontSize: 36, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  figure: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '700' },
  label: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
});
