import { Check, CloudUpload, X } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AttendanceStatus } from '../../../archery/club/attendance';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/FigureRow';
import { List } from '../../../components/List';
import {
  getVisibleData,
  QueryPlaceholder,
} from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { TitleBlock } from '../../../components/TitleBlock';
import type {
  AttendanceMark,
  OccurrenceParams,
} from '../../../contract/clubCalendar';
import type { Club } from '../../../contract/clubs';
import { useAttendance } from '../../../hooks/club/useAttendance';
import { useFormat } from '../../../hooks/useFormat';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { matchesSearch } from '../../../i18n/textSearch';
import { CheckButton } from '../CheckButton';
import { NoMembers } from '../NoMembers';
import { useTeamHints } from '../useTeamHints';

const COUNTED_STATUSES = ['present', 'absent', 'unmarked'] as const;

interface RowProps {
  mark: AttendanceMark;
  teamHint: string | undefined;
  onChange(status: AttendanceStatus): void;
}

/** Tapping the checked button clears the mark. */
function AttendanceRow({ mark, teamHint, onChange }: RowProps): ReactElement {
  const { t } = useTranslation();
  const name = mark.name ?? t('club.deletedMember');

  function toggleStatus(status: AttendanceStatus): void {
    onChange(mark.status === status ? 'unmarked' : status);
  }

  return (
    <Card style={styles.row}>
      <TitleBlock title={name} subtitle={teamHint} />
      <CheckButton
        icon={X}
        checkedTone="error"
        label={t('club.attendance.markAbsent', { name })}
        isChecked={mark.status === 'absent'}
        onPress={() => toggleStatus('absent')}
      />
      <CheckButton
        icon={Check}
        label={t('club.attendance.markPresent', { name })}
        isChecked={mark.status === 'present'}
        onPress={() => toggleStatus('present')}
      />
    </Card>
  );
}

interface Props {
  club: Club;
  params: OccurrenceParams;
  teamId: string | null;
}

export function AttendanceChecklist({
  club,
  params,
  teamId,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { rosterQuery, marksQuery, marks, setStatus } = useAttendance(
    params,
    teamId,
  );
  const teamHints = useTeamHints(club);
  const refreshProps = usePullToRefresh(marksQuery.refetch);
  const [searchText, setSearchText] = useState('');
  if (!getVisibleData(rosterQuery)) {
    return <QueryPlaceholder query={rosterQuery} />;
  }

  const filterByStatus = (status: AttendanceStatus): AttendanceMark[] =>
    marks.filter(mark => mark.status === status);
  const unmarkedMembers = filterByStatus('unmarked');

  return (
    <>
      <List
        data={
          searchText
            ? marks.filter(({ name }) => matchesSearch(name ?? '', searchText))
            : marks
        }
        keyExtractor={mark => mark.memberId}
        {...refreshProps}
        header={
          <>
            <Card>
              <FigureRow
                figures={COUNTED_STATUSES.map(status => ({
                  label: t(`club.attendance.statuses.${status}`),
                  value: formatNumber(filterByStatus(status).length),
                }))}
              />
            </Card>
            <SearchField value={searchText} onChangeText={setSearchText} />
          </>
        }
        emptyState={<NoMembers isSearch={searchText !== ''} />}
        renderItem={({ item: mark }) => (
          <AttendanceRow
            mark={mark}
            teamHint={teamHints.get(mark.memberId)}
            onChange={status => setStatus([mark], status)}
          />
        )}
      />
      {/* Below the list, so that a dropped connection moves no row under the thumb. */}
      {marksQuery.isError && (
        <Banner icon={CloudUpload} message={t('club.attendance.offline')} />
      )}
      <Button
        variant="secondary"
        label={t('club.attendance.markRestAbsent')}
        disabled={unmarkedMembers.length === 0}
        onPress={() => setStatus(unmarkedMembers, 'absent')}
        style={styles.footerButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingRight: 8,
  },
  footerButton: { marginBottom: 12 },
});
