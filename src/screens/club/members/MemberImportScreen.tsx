import { FileSpreadsheet } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Columns } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import {
  useMemberImport,
  type MemberImport,
} from '../../../hooks/club/useMemberImport';
import { MEMBER_FIELDS } from '../../../transfer/memberColumns';
import type { MemberSheet } from '../../../transfer/memberSheet';
import type { ClubScreenProps } from '../withClub';
import { ImportPreviewList } from './ImportPreviewList';

interface ColumnFieldsProps {
  sheet: MemberSheet;
  onChange: MemberImport['setColumn'];
}

function ColumnFields({
  sheet: { headerRow, rows, columns },
  onChange,
}: ColumnFieldsProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('club.import.skipColumn') },
    ...headerRow.cells.map((heading, index) => ({
      value: index,
      label: heading || t('club.import.column', { number: index + 1 }),
      description: rows.find(row => row.cells[index])?.cells[index],
    })),
  ];
  return (
    <>
      <AppText tone="muted">
        {t('club.import.matchHint', { lineNumber: headerRow.lineNumber })}
      </AppText>
      {MEMBER_FIELDS.map(field => (
        <SelectField
          key={field}
          label={
            field === 'name'
              ? t('club.import.nameColumn')
              : t(`club.fields.${field}`)
          }
          error={
            field === 'name' && columns.name === null
              ? t('club.import.nameRequired')
              : undefined
          }
          options={options}
          value={columns[field]}
          onChange={columnIndex => onChange(field, columnIndex)}
        />
      ))}
    </>
  );
}

export function MemberImportScreen({ club }: ClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const { fileError, sheet, preview, isPending, ...actions } = useMemberImport(
    club.id,
  );

  if (preview) {
    return (
      <Screen
        title={t('club.import.title')}
        subtitle={t('club.import.previewHint')}
        isScrollable={false}
        footer={
          <Columns>
            <Button
              variant="secondary"
              label={t('club.import.columns')}
              onPress={actions.closePreview}
            />
            <Button
              label={t('club.import.add', { count: preview.newCount })}
              disabled={preview.newCount === 0}
              isLoading={isPending}
              onPress={() => actions.importLines(preview.lines)}
            />
          </Columns>
        }
      >
        <ImportPreviewList preview={preview} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('club.import.title')}
      subtitle={
        sheet
          ? t('club.import.rowCount', { count: sheet.rows.length })
          : undefined
      }
      footer={
        <Columns>
          <Button
            variant={sheet ? 'secondary' : 'primary'}
            label={t('club.import.chooseFile')}
            onPress={actions.chooseFile}
          />
          {sheet && (
            <Button
              label={t('club.import.preview')}
              disabled={sheet.columns.name === null}
              isLoading={isPending}
              onPress={() => actions.openPreview(sheet)}
            />
          )}
        </Columns>
      }
    >
      {fileError !== null && <Banner tone="error" message={fileError} />}
      {sheet ? (
        <ColumnFields sheet={sheet} onChange={actions.setColumn} />
      ) : (
        <EmptyState
          icon={FileSpreadsheet}
          title={t('club.import.introTitle')}
          message={t('club.import.introMessage')}
        />
      )}
    </Screen>
  );
}
