import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ApplicationSummaryRead } from '../services/api/schema';
import {
  getToday,
  parseCalendarDate,
  toCalendarDate,
} from '../utils/calendarDate';
import { formatTime } from '../utils/format';
import { useServices } from './useServices';

export function useLanguage() {
  return useStore(useServices().preferences, state => state.language);
}

/** Formatters that depend on the current language. */
export function useFormat() {
  const { t } = useTranslation();
  const isLao = useLanguage() === 'lo';

  function formatDate(timestamp: string | number | Date): string {
    const date = new Date(timestamp);
    const monthName = t('months', { returnObjects: true })[date.getMonth()];
    return `${date.getDate()} ${monthName} ${date.getFullYear()}`;
  }

  return {
    formatDate,

    formatCalendarDate: (calendarDate: string) =>
      formatDate(parseCalendarDate(calendarDate)),

    formatDateTime: (timestamp: string) =>
      `${formatDate(timestamp)}, ${formatTime(new Date(timestamp))}`,

    formatRecentTime(timestamp: number): string {
      const date = new Date(timestamp);
      const day =
        toCalendarDate(date) === getToday()
          ? t('common.today')
          : formatDate(date);
      return `${day}, ${formatTime(date)}`;
    },

    formatMonths: (count: number) => t('common.monthCount', { count }),

    getName: (record: { nameLo: string; nameEn: string }) =>
      isLao ? record.nameLo : record.nameEn,

    getProductName: (loan: ApplicationSummaryRead) =>
      (isLao ? loan.productNameLo : loan.productNameEn) || t('common.loan'),
  };
}
