import { Search } from '../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../theme';
import { useFieldStyles } from './Field';

interface Props {
  value: string;
  onChangeText(text: string): void;
  placeholder?: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
}: Props): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const label = placeholder ?? t('common.search');
  return (
    <View style={[fieldStyles.control, fieldStyles.controlRow]}>
      <Search size={18} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={60}
        value={value}
        onChangeText={onChangeText}
        style={[fieldStyles.inputText, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: 46 },
});
