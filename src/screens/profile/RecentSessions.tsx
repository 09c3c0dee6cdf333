import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import type { PersonProfile } from '../../contract/people';
import { SharedSessionRow } from './SharedSessionRow';

export function RecentSessions({
  profile,
}: {
  profile: PersonProfile;
}): ReactElement | null {
  const { person, recentSessions } = profile;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return recentSessions.length === 0 ? null : (
    <>
      <Row style={styles.heading}>
        <SectionTitle title={t('profile.recentSessions')} />
        <Button
          variant="plain"
          label={t('profile.allSessions')}
          onPress={() =>
            navigation.navigate('PersonSessions', { userId: person.id })
          }
        />
      </Row>
      {recentSessions.map(summary => (
        <SharedSessionRow key={summary.id} summary={summary} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -8,
    marginRight: -12,
  },
});
