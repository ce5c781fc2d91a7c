import {
  approvePayLines,
  deletePayRate,
  enterPayDistance,
  flagPayLine,
  getPayLine,
  getPayroll,
  getPayrollExportPath,
  listPayRates,
  savePayRate,
} from '../services/pay';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useShareDownload } from './useShareDownload';

const PAY_RESOURCES = ['pay'];

export function usePayroll({ from, to }) {
  return useApiQuery(['pay', 'payroll', from, to], (client) => getPayroll(client, { from, to }));
}

export function usePayLine(driverId, { from, to }) {
  return useApiQuery(['pay', 'line', driverId, from, to], (client) =>
    getPayLine(client, driverId, { from, to }),
  );
}

export function usePayRates() {
  return useApiQuery(['pay', 'rates'], listPayRates);
}

export function usePayActions() {
  return {
    approveLines: useApiMutation(approvePayLines, PAY_RESOURCES),
    flagLine: useApiMutation(flagPayLine, PAY_RESOURCES),
    enterDistance: useApiMutation(enterPayDistance, PAY_RESOURCES),
    saveRate: useApiMutation(savePayRate, PAY_RESOURCES),
    deleteRate: useApiMutation(deletePayRate, PAY_RESOURCES),
  };
}

export function useExportPayroll() {
  const shareDownload = useShareDownload();
  return (period) =>
    shareDownload({
      path: getPayrollExportPath(period),
      fileName: `pay-${period.from}-to-${period.to}.csv`,
      mimeType: 'text/csv',
    });
}
