import { useNavigation } from '@react-navigation/native';
import { ClipboardCheck } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { listAssignments } from '../../../contract/clubCoaching';
import { isStaffRole } from '../../../contract/clubs';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/archeryLabels';
import { getTeamName } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';
import {
  getAssigneeProgress,
  getAssignmentTitle,
  getTeamProgress,
} from './assignmentLabels';
import { ProgressCard } from './ProgressCard';

export function AssignmentsScreen({
  club,
  params,
}: ClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const query = usePagedQuery(listAssignments, { params, query: {} });
  const isStaff = isStaffRole(club.role);

  return (
    <Screen
      title={t('club.assignments.title')}
      subtitle={club.name}
      isScrollable={false}
      footer={
        isStaff && (
          <Button
            label={t('club.assignments.new')}
            onPress={() => navigation.navigate('AssignmentForm', params)}
          />
        )
      }
    >
      <PagedList
        query={query}
        keyExtractor={assignment => assignment.id}
        emptyState={
          <EmptyState
            icon={ClipboardCheck}
            title={t('club.assignments.emptyTitle')}
            message={t('club.assignments.emptyMessage')}
          />
        }
        renderItem={({ item: assignment }) => {
          const [assignee] = assignment.assignees;
          const isTeamView = isStaff && assignment.teamId !== null;
          return (
            <ProgressCard
              title={getAssignmentTitle(t, assignment)}
              subtitle={joinDetails(
                getTeamName(club, assignment.teamId) ?? assignee?.name,
                t('club.assignments.due', {
                  date: formatDate(assignment.dueAt),
                }),
              )}
              status={assignment.status}
              progress={
                assignee && !isTeamView
                  ? getAssigneeProgress(t, assignment, assignee)
                  : getTeamProgress(t, assignment)
              }
              onPress={() =>
                navigation.navigate('ClubAssignment', {
                  ...params,
                  assignmentId: assignment.id,
                })
              }
            />
          );
        }}
      />
    </Screen>
  );
}
