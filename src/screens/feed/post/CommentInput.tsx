import { SendHorizontal } from '../../../icons';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useFieldStyles } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { useCommentForm } from '../../../hooks/social/useCommentForm';
import { useTheme } from '../../../theme';
import { TermsSheet } from '../TermsSheet';

interface Props {
  postId: string;
  onSent(): void;
}

export function CommentInput({ postId, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const { control, hasText, termsPrompt, submitComment } = useCommentForm(
    postId,
    onSent,
  );
  const { field, fieldState } = useController({ control, name: 'text' });

  return (
    <>
      {fieldState.error && (
        <AppText role="alert" variant="caption" tone="error">
          {fieldState.error.message}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={t('feed.comments.add')}
          placeholder={t('feed.comments.add')}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          multiline
          value={field.value}
          onChangeText={field.onChange}
          style={[
            fieldStyles.control,
            fieldStyles.inputText,
            fieldState.error && fieldStyles.invalid,
            styles.input,
          ]}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('feed.comments.send')}
          variant="filled"
          disabled={!hasText}
          onPress={submitComment}
        />
      </View>
      {termsPrompt && <TermsSheet {...termsPrompt} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  input: {
    flex: 1,
    maxHeight: 120,
    paddingTop: 14,
    paddingBottom: 8,
    textAlignVertical: 'top',
  },
});
