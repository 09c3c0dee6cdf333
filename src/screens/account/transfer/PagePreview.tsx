import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { RADII } from '../../../theme';
import {
  PAGE_COLORS,
  RULE_WIDTH,
  type Page,
} from '../../../transfer/sheet/pageLayout';

export const PagePreview = memo(function PagePreview({
  page,
}: {
  page: Page;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('transfer.sheet.preview')}
      style={[styles.paper, { aspectRatio: page.aspectRatio }]}
    >
      <Svg width="100%" height="100%" viewBox={page.viewBox}>
        <G stroke={PAGE_COLORS.rule} strokeWidth={RULE_WIDTH}>
          {page.boxes.map((box, index) => (
            <Rect key={index} {...box} />
          ))}
        </G>
        <G fill={PAGE_COLORS.ink} fontFamily="Helvetica">
          {page.texts.map(({ text, ...attributes }, index) => (
            <Text key={index} {...attributes}>
              {text}
            </Text>
          ))}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { backgroundColor: PAGE_COLORS.paper, borderRadius: RADII.control },
});
