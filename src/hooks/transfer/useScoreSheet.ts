import type { TFunction } from 'i18next';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategory } from '../../archery/category';
import type { Session } from '../../archery/session';
import type { User } from '../../contract/users';
import { useServices } from '../../services/services';
import { renderPageHtml } from '../../transfer/sheet/pageHtml';
import type { Page } from '../../transfer/sheet/pageLayout';
import {
  createScoreSheetPage,
  type SheetDetails,
} from '../../transfer/sheet/scoreSheetPage';
import { useUser } from '../useAccount';
import { useFormat } from '../useFormat';
import { useToast } from '../useToast';

interface ScoreSheetFlow {
  details: SheetDetails;
  page: Page;
  isSharing: boolean;
  changeDetails(changes: Partial<SheetDetails>): void;
  shareSheet(): Promise<void>;
}

/** A guest's sheet takes nothing from the owner's profile. */
function describeArcher(
  t: TFunction,
  { guest, bowType }: Session,
  user: User,
): Pick<SheetDetails, 'archerName' | 'bow' | 'category'> {
  const category = guest ? null : user.category;
  const isLongbow =
    category && getCategory(bowType, category).bowstyle === 'longbow';
  return {
    archerName: guest?.name ?? user.displayName,
    bow: isLongbow ? t('transfer.sheet.longbow') : t(`common.bows.${bowType}`),
    category: category
      ? t('transfer.sheet.categoryName', {
          ageGroup: t(`stats.category.ageGroups.${category.ageGroup}`),
          gender: t(`stats.category.genders.${category.gender}`),
        })
      : '',
  };
}

export function useScoreSheet(session: Session): ScoreSheetFlow {
  const { t, i18n } = useTranslation();
  const { printer } = useServices();
  const { user } = useUser();
  const { formatDate } = useFormat();
  const { showToast } = useToast();
  const [isSharing, setIsSharing] = useState(false);
  const [details, setDetails] = useState<SheetDetails>(() => ({
    ...describeArcher(t, session, user),
    club: '',
    venue: '',
    date: formatDate(session.shotDate, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
  }));
  // The page has hundreds of elements, so it follows typing without delaying it.
  const deferredDetails = useDeferredValue(details);
  const page = useMemo(
    () => createScoreSheetPage(t, session, deferredDetails),
    [t, session, deferredDetails],
  );

  async function shareSheet(): Promise<void> {
    setIsSharing(true);
    try {
      await printer.sharePdf(
        `Linecutter-sheet-${session.shotDate}`,
        renderPageHtml(
          createScoreSheetPage(t, session, details),
          i18n.language,
        ),
      );
    } catch {
      showToast(t('transfer.export.failed'));
    } finally {
      setIsSharing(false);
    }
  }

  return {
    details,
    page,
    isSharing,
    changeDetails: changes => setDetails({ ...details, ...changes }),
    shareSheet,
  };
}
