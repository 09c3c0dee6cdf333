import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../contract/people';
import { MIN_TOUCH_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Touchable } from '../Touchable';
import { PersonAvatar } from './PersonAvatar';
import { PersonName } from './PersonName';

interface Props {
  person: Person;
  /** The person's role by default. */
  subtitle?: string;
}

/** A photo, name and subtitle that open the person's profile. It fills the width of a row. */
export function PersonLink({ person, subtitle }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Person', { userId: person.id })}
      style={styles.link}
    >
      <PersonAvatar person={person} />
      <View style={styles.text}>
        <PersonName person={person} />
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {subtitle ?? t(`common.roles.${person.role}`)}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A list row around a PersonLink. `trailing` can hold buttons. */
export function PersonRow({
  trailing,
  ...linkProps
}: Props & { trailing?: ReactNode }): ReactElement {
  return (
    <Card style={styles.row}>
      <PersonLink {...linkProps} />
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
});
