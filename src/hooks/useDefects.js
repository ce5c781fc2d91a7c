import {
  getDefect,
  getDefectReportOptions,
  listDefects,
  recordDefectDecision,
} from '../services/defects';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

export function useDefectList(filters) {
  return usePagedQuery({ resource: 'defects', listPage: listDefects, params: filters });
}

export function useDefect(defectId) {
  return useApiQuery(['defects', 'detail', defectId], (client) => getDefect(client, defectId));
}

export function useDefectReportOptions(vehicleId) {
  return useApiQuery(['checklists', 'reportOptions', vehicleId], (client) =>
    getDefectReportOptions(client, vehicleId),
  );
}

export function useRecordDefectDecision() {
  return useApiMutation(recordDefectDecision, ['alerts', 'defects', 'shifts', 'today', 'vehicles']);
}
