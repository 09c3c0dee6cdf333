import { ChevronDown, ChevronUp } from '../icons';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';
import { useTheme } from '../theme';

interface Props {
  title: string;
  startsCollapsed?: boolean;
  children: ReactNode;
}

export function CollapsibleCard({
  title,
  startsCollapsed,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(!startsCollapsed);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        <Chevron size={22} color={colors.text} />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
  },
  title: { flex: 1 },
  content: { gap: 10, paddingHorizontal: 14, paddingBottom: 14 },
});
