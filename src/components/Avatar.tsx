import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme';
import { AppText } from './AppText';

interface Props {
  name: string;
  photoUri?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

/** The initials stay behind the photo, so they show while it loads or is unavailable. */
export function Avatar({ name, photoUri, size = 40 }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <AppText
        variant="label"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38 }}
      >
        {getInitials(name)}
      </AppText>
      {photoUri ? (
        <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    avatar: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.secondary,
    },
  }),
);
