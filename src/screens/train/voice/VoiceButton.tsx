import { AudioLines, Mic } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { PAINTS, RADII } from '../../../theme';

interface Props {
  isListening: boolean;
  onPress(): void;
}

export function VoiceButton({ isListening, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  if (!isListening) {
    return (
      <IconButton
        variant="filled"
        icon={Mic}
        label={t('voice.start')}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable
      aria-label={t('voice.stop')}
      onPress={onPress}
      style={styles.listening}
    >
      <AudioLines size={22} color={PAINTS.red.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  listening: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: PAINTS.red.fill,
  },
});
