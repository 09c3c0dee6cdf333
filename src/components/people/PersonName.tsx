import { BadgeCheck } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../contract/people';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';

interface Props {
  person: Pick<Person, 'displayName' | 'verified'>;
  isLarge?: boolean;
}

/** A name, with the verified tick if the person has one. */
export function PersonName({ person, isLarge }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <AppText
        variant={isLarge ? 'figure' : 'label'}
        numberOfLines={isLarge ? 3 : 1}
        style={styles.name}
      >
        {person.displayName}
      </AppText>
      {person.verified && (
        <View accessible role="img" aria-label={t('profile.verified')}>
          <BadgeCheck size={isLarge ? 20 : 16} color={colors.link} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
});
