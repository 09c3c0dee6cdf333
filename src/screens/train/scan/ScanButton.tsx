import { useNavigation } from '@react-navigation/native';
import { Camera } from '../../../icons';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { isScanAvailable } from '../../../scan/availability';
import { createThemedStyles, RADII } from '../../../theme';

const TOOLTIP_DURATION_MS = 3000;

interface Props {
  sessionId: string;
  isEndFull: boolean;
}

/** Covers the disabled button, which receives no presses itself. */
function OfflineTooltip(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    if (!isVisible) return;
    const timeout = setTimeout(() => setIsVisible(false), TOOLTIP_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isVisible]);

  return (
    <>
      <Touchable
        aria-label={t('scan.offline')}
        onPress={() => setIsVisible(true)}
        style={StyleSheet.absoluteFill}
      />
      {isVisible && (
        <View role="tooltip" style={styles.tooltip}>
          <AppText variant="caption">{t('scan.offline')}</AppText>
        </View>
      )}
    </>
  );
}

export function ScanButton({ sessionId, isEndFull }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAvailable = isScanAvailable(useIsOnline());
  return (
    <View>
      <IconButton
        variant="filled"
        icon={Camera}
        label={t('scan.button')}
        disabled={!isAvailable || isEndFull}
        onPress={() => navigation.navigate('Scan', { sessionId })}
      />
      {!isAvailable && <OfflineTooltip />}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tooltip: {
      position: 'absolute',
      bottom: 58,
      left: -70,
      width: 210,
      padding: 10,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.secondary,
      pointerEvents: 'none',
    },
  }),
);
