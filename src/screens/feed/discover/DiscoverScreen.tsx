import { LocateFixed, MapPinOff, ShieldCheck } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { USER_ROLES, type UserRole } from '../../../contract/users';
import {
  useDiscoverOptIn,
  useNearbyPeople,
} from '../../../hooks/social/useDiscover';
import { useUser } from '../../../hooks/useAccount';
import type { GeoPoint } from '../../../services/device';
import { useServices } from '../../../services/services';
import { DiscoverOptIn } from './DiscoverOptIn';
import { NearbyList, NearbyMap } from './NearbyPeople';
import { SearchButton } from './SearchButton';

const VIEWS = ['list', 'map'] as const;
type DiscoverView = (typeof VIEWS)[number];

function DiscoverResults({ location }: { location: GeoPoint }): ReactElement {
  const { t } = useTranslation();
  const { AreaMap } = useServices();
  const { isLocationDenied, saveLocation, requestOptOut } = useDiscoverOptIn();
  const [role, setRole] = useState<UserRole | null>(null);
  const [view, setView] = useState<DiscoverView>('list');
  const query = useNearbyPeople(role);

  return (
    <Screen
      title={t('profile.discover.title')}
      isScrollable={false}
      actions={
        <>
          <SearchButton />
          <ActionMenu
            title={t('profile.discover.title')}
            actions={[
              {
                label: t('profile.discover.updateLocation'),
                icon: LocateFixed,
                onPress: saveLocation,
              },
              {
                label: t('profile.discover.optOut'),
                icon: MapPinOff,
                isDestructive: true,
                onPress: requestOptOut,
              },
            ]}
          />
        </>
      }
      footer={
        AreaMap && (
          <ChipGroup<DiscoverView>
            label={t('profile.discover.view')}
            isLabelHidden
            layout="equal"
            options={VIEWS}
            getOptionLabel={option => t(`profile.discover.views.${option}`)}
            value={view}
            onChange={setView}
          />
        )
      }
    >
      <ChipGroup<UserRole | null>
        label={t('profile.discover.role')}
        isLabelHidden
        layout="scroll"
        options={[null, ...USER_ROLES]}
        getOptionLabel={option =>
          t(`profile.discover.roles.${option ?? 'all'}`)
        }
        value={role}
        onChange={setRole}
      />
      {isLocationDenied && <PermissionBanner name="location" />}
      <QueryView query={query}>
        {({ people }) =>
          view === 'map' ? (
            <NearbyMap
              key={`${location.lat},${location.lon}`}
              center={location}
              people={people}
            />
          ) : (
            <NearbyList people={people} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const { isMinor, locationGeo } = useUser().user;
  if (isMinor) {
    return (
      <Screen title={t('profile.discover.title')} actions={<SearchButton />}>
        <EmptyState
          icon={ShieldCheck}
          title={t('profile.discover.adultsOnlyTitle')}
          message={t('profile.discover.adultsOnlyMessage')}
        />
      </Screen>
    );
  }
  return locationGeo ? (
    <DiscoverResults location={locationGeo} />
  ) : (
    <DiscoverOptIn />
  );
}
