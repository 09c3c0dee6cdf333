import type { LucideIcon } from '../../icons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useTheme } from '../../theme';

interface Props {
  statements: { icon: LucideIcon; text: string }[];
}

/** What the user should read before agreeing to something. */
export function StatementList({ statements }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {statements.map(({ icon: Icon, text }) => (
        <View key={text} style={styles.row}>
          <Icon size={22} color={colors.link} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
