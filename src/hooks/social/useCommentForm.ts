import type { Control } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { commentInputSchema, createComment } from '../../contract/feed';
import { useAccount } from '../useAccount';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSchemaForm } from '../useSchemaForm';
import { useTermsGate, type TermsPrompt } from './useTermsGate';

interface CommentForm {
  control: Control<{ text: string }>;
  hasText: boolean;
  termsPrompt: TermsPrompt | null;
  submitComment(): Promise<void>;
}

export function useCommentForm(
  postId: string,
  onSent: () => void,
): CommentForm {
  const { outbox } = useAccount();
  const form = useSchemaForm(commentInputSchema, { text: '' });
  const { termsPrompt, runAfterTerms } = useTermsGate();
  const hasText = form.watch('text').trim() !== '';
  useDiscardGuard(hasText);

  function sendComment(text: string): void {
    outbox.enqueueWrite(
      createComment,
      { params: { id: createUuid() }, body: { postId, text } },
      'feed.writes.comment',
    );
    form.reset();
    onSent();
  }

  return {
    control: form.control,
    hasText,
    termsPrompt,
    submitComment: form.handleSubmit(({ text }) =>
      runAfterTerms(() => sendComment(text)),
    ),
  };
}
