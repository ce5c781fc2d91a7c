import { listDrivers } from '../services/drivers';
import { usePagedQuery } from './usePagedQuery';

export function useDriverList(filters) {
  return usePagedQuery({ resource: 'drivers', listPage: listDrivers, params: filters });
}
