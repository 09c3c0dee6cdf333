import { TriangleAlert } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/FigureRow';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import type { ImportPreview } from '../../../hooks/club/useMemberImport';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/archeryLabels';

/** Lines with errors come first. */
export function ImportPreviewList({
  preview: { lines, errors, newCount, newTeamNames },
}: {
  preview: ImportPreview;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  return (
    <List
      data={[...errors, ...lines]}
      keyExtractor={line => String(line.lineNumber)}
      header={
        <>
          <Card>
            <FigureRow
              figures={[
                { label: t('club.import.new'), value: formatNumber(newCount) },
                {
                  label: t('club.import.existing'),
                  value: formatNumber(lines.length - newCount),
                },
                {
                  label: t('club.import.errors'),
                  value: formatNumber(errors.length),
                  tone: errors.length > 0 ? 'error' : 'text',
                },
              ]}
            />
          </Card>
          {newTeamNames.length > 0 && (
            <Banner
              message={t('club.import.newTeams', {
                count: newTeamNames.length,
                names: newTeamNames.join(', '),
              })}
            />
          )}
          {errors.length > 0 && (
            <Banner tone="warning" message={t('club.import.errorsHint')} />
          )}
        </>
      }
      renderItem={({ item: line }) =>
        'problem' in line ? (
          <ListRow
            icon={TriangleAlert}
            isDestructive
            title={t('club.import.line', { lineNumber: line.lineNumber })}
            subtitle={t(`club.import.problems.${line.problem}`, {
              field: t(`club.fields.${line.field}`),
              value: line.value,
            })}
          />
        ) : (
          <ListRow
            title={line.member.name}
            subtitle={joinDetails(
              t(`club.roles.${line.member.role}`),
              line.member.teamName,
              line.member.email,
            )}
            trailing={
              line.isNew ? (
                <Badge tone="success" label={t('club.import.new')} />
              ) : (
                <Badge label={t('club.import.existing')} />
              )
            }
          />
        )
      }
    />
  );
}
