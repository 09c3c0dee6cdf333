import { useNavigation } from '@react-navigation/native';
import { Trash2, Users } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { List } from '../../../components/List';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import {
  deleteAssignment,
  getAssignment,
  type Assignment,
} from '../../../contract/clubCoaching';
import { isStaffRole } from '../../../contract/clubs';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useFormat } from '../../../hooks/useFormat';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { getTeamName } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';
import { getAssigneeProgress, getAssignmentTitle } from './assignmentLabels';
import { ProgressCard } from './ProgressCard';

function AssignmentCard({
  assignment,
}: {
  assignment: Assignment;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Card>
      <View>
        <AppText variant="figure">{getAssignmentTitle(t, assignment)}</AppText>
        <AppText variant="caption" tone="muted">
          {t('club.assignments.dates', {
            start: formatDate(assignment.startsAt),
            due: formatDate(assignment.dueAt),
          })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('club.assignments.setBy', {
            name: assignment.coachName ?? t('club.deletedMember'),
          })}
        </AppText>
      </View>
      {assignment.note !== '' && <AppText>{assignment.note}</AppText>}
      <AppText variant="caption" tone="muted">
        {t('club.assignments.rule')}
      </AppText>
    </Card>
  );
}

export function AssignmentScreen({
  club,
  params,
}: ClubScreenProps<{ assignmentId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(getAssignment, { params });
  const refreshProps = usePullToRefresh(query.refetch);
  const requestDeletion = useConfirmedMutation(deleteAssignment, () =>
    navigation.goBack(),
  );

  function confirmDeletion(): Promise<void> {
    return requestDeletion(
      { params },
      {
        title: t('club.assignments.deleteTitle'),
        message: t('club.assignments.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
    );
  }

  return (
    <Screen
      title={t('club.assignments.detailTitle')}
      subtitle={getTeamName(club, query.data?.teamId ?? null)}
      isScrollable={false}
      actions={
        isStaffRole(club.role) && (
          <IconButton
            icon={Trash2}
            label={t('common.delete')}
            onPress={confirmDeletion}
          />
        )
      }
    >
      <QueryView query={query}>
        {assignment => (
          <List
            data={assignment.assignees}
            keyExtractor={assignee => assignee.memberId}
            {...refreshProps}
            header={<AssignmentCard assignment={assignment} />}
            emptyState={
              <EmptyState
                icon={Users}
                title={t('club.members.emptyTitle')}
                message={t('club.assignments.accountsOnly')}
              />
            }
            renderItem={({ item: assignee }) => (
              <ProgressCard
                title={assignee.name}
                status={assignee.status}
                progress={getAssigneeProgress(t, assignment, assignee)}
                onPress={() =>
                  navigation.navigate('PersonSessions', {
                    userId: assignee.userId,
                  })
                }
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
