import { Flag, Handshake, ImageOff, ShieldCheck } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { StatementList } from './StatementList';

interface Props {
  /** Absent when the terms are only being read. */
  onAccept?(): void;
  onClose(): void;
}

export function TermsSheet({ onAccept, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('feed.terms.title')}
      onClose={onClose}
      footer={
        onAccept && <Button label={t('feed.terms.accept')} onPress={onAccept} />
      }
    >
      <AppText tone="muted">{t('feed.terms.introduction')}</AppText>
      <StatementList
        statements={[
          { icon: Handshake, text: t('feed.terms.rules.respect') },
          { icon: ImageOff, text: t('feed.terms.rules.content') },
          { icon: ShieldCheck, text: t('feed.terms.rules.consent') },
          { icon: Flag, text: t('feed.terms.rules.enforcement') },
        ]}
      />
    </Sheet>
  );
}
