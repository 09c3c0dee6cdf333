import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { LoadingState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

interface Props {
  uri: string;
}

export function ReadingStep({ uri }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('scan.reading')} isScrollable={false}>
      <Image
        aria-hidden
        source={{ uri }}
        resizeMode="contain"
        style={[StyleSheet.absoluteFill, styles.photo]}
      />
      <LoadingState />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { opacity: 0.25 },
});
