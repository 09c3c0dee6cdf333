import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { faceByCode } from '../../../archery/faces';
import type { SheetRow } from '../../../archery/scoreSheet';
import { getScoreKey } from '../../../archery/scoring';
import { Row } from '../../../components/Row';
import { ScoreDisc } from '../../../components/scoring/ScoreDisc';
import { useLayoutSize, type Size } from '../../../hooks/useLayoutSize';
import { createThemedStyles } from '../../../theme';
import { CardHeader, CardText, type CardLayoutProps } from './CardParts';

const COLUMN_COUNTS = [1, 2, 3, 4, 5, 6];
const MAX_CELL_SIZE = 44;
/** The subtotal and the gap to the next column, in cells. */
const SUBTOTAL_CELLS = 1.6;

/** The number of columns that gives the largest discs. */
function fitGrid(
  ends: SheetRow[],
  { width, height }: Size,
): { cellSize: number; columns: SheetRow[][] } {
  const cellsPerEnd =
    Math.max(...ends.map(end => end.scores.length)) + SUBTOTAL_CELLS;
  const { cellSize, rowCount } = COLUMN_COUNTS.map(columnCount => {
    const endsPerColumn = Math.ceil(ends.length / columnCount);
    return {
      rowCount: endsPerColumn,
      cellSize: Math.min(
        MAX_CELL_SIZE,
        height / endsPerColumn,
        width / columnCount / cellsPerEnd,
      ),
    };
  }).reduce((best, grid) => (grid.cellSize > best.cellSize ? grid : best));
  const columns = Array.from(
    { length: Math.ceil(ends.length / rowCount) },
    (_, index) => ends.slice(index * rowCount, (index + 1) * rowCount),
  );
  return { cellSize, columns };
}

function EndGrid({
  ends,
  size,
}: {
  ends: SheetRow[];
  size: Size;
}): ReactElement {
  const styles = useStyles();
  const { cellSize, columns } = fitGrid(ends, size);
  return (
    <View style={[StyleSheet.absoluteFill, styles.grid]}>
      {columns.map((column, columnIndex) => (
        <View key={columnIndex}>
          {column.map(({ endIndex, stage, sortedScores, subtotal }) => (
            <Row
              key={endIndex}
              style={{ height: cellSize, gap: cellSize * 0.1 }}
            >
              {sortedScores.map(score => (
                <ScoreDisc
                  key={score.arrowIndex}
                  scoreKey={getScoreKey(faceByCode(stage.faceCode), score)}
                  size={cellSize * 0.9}
                />
              ))}
              <CardText
                variant="label"
                style={[
                  styles.subtotal,
                  { fontSize: cellSize * 0.58, paddingLeft: cellSize * 0.2 },
                ]}
              >
                {subtotal}
              </CardText>
            </Row>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ScoresheetLayout({ content }: CardLayoutProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  return (
    <>
      <CardHeader content={content} hasHeadline />
      <View onLayout={handleLayout} style={styles.sheet}>
        {size && content.ends.length > 0 && (
          <EndGrid ends={content.ends} size={size} />
        )}
        {content.bestScores.map(({ label, value }) => (
          <Row key={label} style={styles.bestScore}>
            <CardText style={styles.roundName}>{label}</CardText>
            <CardText variant="title">{value}</CardText>
          </Row>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    sheet: { flex: 1, justifyContent: 'center' },
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      justifyContent: 'space-around',
    },
    subtotal: { marginLeft: 'auto' },
    bestScore: {
      paddingVertical: 10,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    roundName: { flex: 1, fontSize: 17 },
  }),
);
