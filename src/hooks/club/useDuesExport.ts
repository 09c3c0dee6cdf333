import { useTranslation } from 'react-i18next';
import { exportDues } from '../../contract/clubDues';
import type { Club } from '../../contract/clubs';
import { toCalendarDate } from '../../i18n/formatters';
import { useServices } from '../../services/services';
import { createCsvFile } from '../../transfer/csvWriter';
import { formatDuesCsv } from '../../transfer/duesCsv';
import { useAccount } from '../useAccount';
import { useToast } from '../useToast';

/** Returns a function that shares all of the club's dues as a CSV file. */
export function useDuesExport(club: Club): () => Promise<void> {
  const { t } = useTranslation();
  const { api, scheduler } = useAccount();
  const { files } = useServices();
  const { showError } = useToast();

  return async () => {
    try {
      // The export must include changes that are still in the outbox.
      await scheduler.runAll();
      const { dues } = await api.call(exportDues, {
        params: { clubId: club.id },
      });
      await files.shareFile(
        createCsvFile(
          `dues-${toCalendarDate(new Date())}.csv`,
          formatDuesCsv(t, dues, club.currency),
        ),
      );
    } catch (error) {
      showError(error);
    }
  };
}
