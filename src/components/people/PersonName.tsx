import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../contract/people';
import { AppText } from '../AppText';
import { VerifiedTick } from './VerifiedTick';

interface Props {
  person: Pick<Person, 'displayName' | 'verified'>;
  isLarge?: boolean;
}

/** A name, with the verified tick if the person has one. */
export function PersonName({ person, isLarge }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        variant={isLarge ? 'figure' : 'label'}
        numberOfLines={isLarge ? 3 : 2}
        style={styles.name}
      >
        {person.displayName}
      </AppText>
      {person.verified && <VerifiedTick size={isLarge ? 20 : 16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
});
