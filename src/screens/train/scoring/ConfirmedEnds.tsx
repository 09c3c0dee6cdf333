import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { End, Session } from '../../../archery/session';
import { AppText } from '../../../components/AppText';
import { ScoreSheet } from '../../../components/scoring/ScoreSheet';
import { createThemedStyles, RADII } from '../../../theme';

interface Props {
  session: Session;
}

function selectConfirmedEnds({ session }: Props): End[] {
  return session.ends.filter(end => end.confirmed);
}

/** The sheet so far, scrolled to the latest end. Arrows in the open end do not render it again. */
export const ConfirmedEnds = memo(
  function ConfirmedEnds({ session }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const scrollView = useRef<ScrollView>(null);
    const ends = selectConfirmedEnds({ session });
    return (
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        style={styles.sheet}
        contentContainerStyle={styles.content}
        onContentSizeChange={() =>
          scrollView.current?.scrollToEnd({ animated: false })
        }
      >
        {ends.length > 0 ? (
          <ScoreSheet session={{ ...session, ends }} />
        ) : (
          <AppText variant="caption" tone="muted" style={styles.hint}>
            {t('train.scoring.sheetHint')}
          </AppText>
        )}
      </ScrollView>
    );
  },
  (previous, next) =>
    shallow(selectConfirmedEnds(previous), selectConfirmedEnds(next)),
);

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    sheet: {
      flex: 1,
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
    content: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 8 },
    hint: { margin: 'auto' },
  }),
);
