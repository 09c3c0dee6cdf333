import { MapPinOff } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { PersonRow } from '../../../components/people/PersonRow';
import {
  DISCOVER_RADIUS_KM,
  type NearbyPerson,
} from '../../../contract/discover';
import type { GeoPoint } from '../../../services/device';
import { useServices } from '../../../services/services';
import { createThemedStyles, RADII } from '../../../theme';

/** The map first shows this many of the nearest people, with a margin for the offset of their areas. */
const INITIALLY_VISIBLE_COUNT = 20;
const MAP_MARGIN_KM = 6;

function getAreaId({ area }: NearbyPerson): string {
  return `${area.lat},${area.lon}`;
}

/** `people` is ordered by distance, so the first in each area is its nearest. */
function groupByArea(
  people: NearbyPerson[],
): { nearest: NearbyPerson; count: number }[] {
  const groups = new Map<string, { nearest: NearbyPerson; count: number }>();
  for (const nearbyPerson of people) {
    const { nearest = nearbyPerson, count = 0 } =
      groups.get(getAreaId(nearbyPerson)) ?? {};
    groups.set(getAreaId(nearbyPerson), { nearest, count: count + 1 });
  }
  return [...groups.values()];
}

export function NearbyList({
  people,
}: {
  people: NearbyPerson[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <List
      data={people}
      keyExtractor={({ person }) => person.id}
      renderItem={({ item: { person, distanceKm } }) => (
        <PersonRow
          person={person}
          trailing={
            <AppText variant="label">
              {distanceKm === 0
                ? t('profile.discover.underOneKm')
                : t('profile.discover.distance', { distance: distanceKm })}
            </AppText>
          }
        />
      )}
      emptyState={
        <EmptyState
          icon={MapPinOff}
          title={t('profile.discover.emptyTitle')}
          message={t('profile.discover.emptyMessage', {
            distance: DISCOVER_RADIUS_KM,
          })}
        />
      }
    />
  );
}

/** A marker for each area, above a list that a selected marker narrows. */
export function NearbyMap({
  center,
  people,
}: {
  center: GeoPoint;
  people: NearbyPerson[];
}): ReactElement {
  const { t } = useTranslation();
  const { AreaMap } = useServices();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPeople = people.filter(
    nearbyPerson => getAreaId(nearbyPerson) === selectedId,
  );
  const farthestKm =
    people.slice(0, INITIALLY_VISIBLE_COUNT).at(-1)?.distanceKm ?? 0;
  const markers = groupByArea(people).map(({ nearest, count }) => ({
    id: getAreaId(nearest),
    position: nearest.area,
    count,
    accessibilityLabel: t('profile.discover.marker', {
      count,
      distance: nearest.distanceKm,
    }),
  }));

  return (
    <>
      {AreaMap && (
        <View style={styles.map}>
          <AreaMap
            center={center}
            radiusKm={farthestKm + MAP_MARGIN_KM}
            markers={markers}
            selectedId={selectedId}
            onSelect={id => setSelectedId(id === selectedId ? null : id)}
          />
        </View>
      )}
      <NearbyList
        people={selectedPeople.length > 0 ? selectedPeople : people}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    map: {
      flex: 1.5,
      overflow: 'hidden',
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
  }),
);
