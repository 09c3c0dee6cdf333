import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../components/Banner';

const LINE_HEIGHT = 18;
const RESERVED_LINE_COUNT = 2;
const BANNER_PADDING = 22;

export interface GuidanceProps {
  message: string;
  isWarning: boolean;
}

/** Reserves room for a long message, so that the photo does not resize in the middle of a drag. */
export function Guidance({ message, isWarning }: GuidanceProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minHeight =
    RESERVED_LINE_COUNT * LINE_HEIGHT * fontScale + BANNER_PADDING;
  return (
    <View style={[styles.guidance, { minHeight }]}>
      <Banner tone={isWarning ? 'warning' : 'muted'} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  guidance: { justifyContent: 'center' },
});
