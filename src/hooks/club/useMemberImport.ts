import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { importMembers, type ImportPlan } from '../../contract/clubMembers';
import { CLUB_LIMITS } from '../../contract/clubs';
import { FileTooLargeError } from '../../services/files';
import { useServices } from '../../services/services';
import { FileFormatError } from '../../transfer/fileFormatError';
import type { MemberField } from '../../transfer/memberColumns';
import {
  parseMemberSheet,
  readMemberSheet,
  type MemberLine,
  type MemberLineError,
  type MemberSheet,
} from '../../transfer/memberSheet';
import { useApiMutation } from '../useApiMutation';
import { useToast } from '../useToast';

const MAX_FILE_MEGABYTES = 2;

export interface ImportPreview {
  lines: (MemberLine & { isNew: boolean })[];
  errors: MemberLineError[];
  newCount: number;
  newTeamNames: string[];
}

export interface MemberImport {
  fileError: string | null;
  sheet: MemberSheet | null;
  preview: ImportPreview | null;
  isPending: boolean;
  chooseFile(): Promise<void>;
  setColumn(field: MemberField, columnIndex: number | null): void;
  openPreview(sheet: MemberSheet): void;
  closePreview(): void;
  importLines(lines: MemberLine[]): void;
}

/** Choose a file, match its columns, preview the result, import. */
export function useMemberImport(clubId: string): MemberImport {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const { showToast } = useToast();
  const { mutate, isPending } = useApiMutation(importMembers);
  const [fileError, setFileError] = useState<string | null>(null);
  const [sheet, setSheet] = useState<MemberSheet | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  function describeFileError(error: unknown): string {
    if (error instanceof FileFormatError) {
      return t(`transfer.fileProblems.${error.problem}`, error.values);
    }
    return error instanceof FileTooLargeError
      ? t('club.import.tooLarge', { limit: MAX_FILE_MEGABYTES })
      : t('club.import.unreadable');
  }

  function openSheet(text: string): void {
    const nextSheet = readMemberSheet(text);
    const limit = CLUB_LIMITS.maxImportRows;
    if (!nextSheet) {
      setFileError(t('club.import.noTable'));
    } else if (nextSheet.rows.length > limit) {
      setFileError(t('club.import.tooManyRows', { limit }));
    } else {
      setFileError(null);
      setSheet(nextSheet);
    }
  }

  function sendLines(
    lines: MemberLine[],
    isPreview: boolean,
    onSuccess: (plan: ImportPlan) => void,
  ): void {
    const members = lines.map(line => line.member);
    mutate({ params: { clubId }, body: { members, isPreview } }, { onSuccess });
  }

  return {
    fileError,
    sheet,
    preview,
    isPending,
    async chooseFile() {
      try {
        const file = await files.pickTextFile(MAX_FILE_MEGABYTES * 1_000_000);
        if (file) {
          openSheet(file.text);
        }
      } catch (error) {
        setFileError(describeFileError(error));
      }
    },
    setColumn: (field, columnIndex) =>
      setSheet(
        sheet && {
          ...sheet,
          columns: { ...sheet.columns, [field]: columnIndex },
        },
      ),
    openPreview(matchedSheet) {
      const { lines, errors } = parseMemberSheet(
        matchedSheet,
        t('club.roles', { returnObjects: true }),
      );
      sendLines(lines, true, plan => {
        const newIndexes = new Set(plan.newIndexes);
        setPreview({
          lines: lines.map((line, index) => ({
            ...line,
            isNew: newIndexes.has(index),
          })),
          errors,
          newCount: newIndexes.size,
          newTeamNames: plan.newTeamNames,
        });
      });
    },
    closePreview: () => setPreview(null),
    importLines: lines =>
      sendLines(lines, false, ({ newIndexes }) => {
        showToast(t('club.import.added', { count: newIndexes.length }));
        navigation.goBack();
      }),
  };
}
