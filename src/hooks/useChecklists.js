import { listChecklists, publishChecklist } from '../services/checklists';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export function useChecklists() {
  return useApiQuery(['checklists', 'current'], listChecklists);
}

export function usePublishChecklist() {
  return useApiMutation(publishChecklist, ['checklists']);
}
