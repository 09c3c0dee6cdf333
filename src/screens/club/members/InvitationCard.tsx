import { Share2 } from '../../../icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/services';

interface Props {
  clubName: string;
  code: string;
  description: string;
  children?: ReactNode;
}

export function InvitationCard({
  clubName,
  code,
  description,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { showError } = useToast();
  return (
    <Card>
      <AppText
        testID="invitation-code"
        selectable
        variant="display"
        maxFontSizeMultiplier={1.2}
        style={styles.code}
      >
        {code}
      </AppText>
      <AppText variant="caption" tone="muted" style={styles.description}>
        {description}
      </AppText>
      <Button
        icon={Share2}
        label={t('club.invite.share')}
        onPress={() =>
          files
            .shareText(t('club.invite.message', { club: clubName, code }))
            .catch(showError)
        }
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 26, letterSpacing: 2, textAlign: 'center' },
  description: { textAlign: 'center' },
});
