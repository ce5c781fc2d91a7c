import { deleteSite, listSites } from '../services/sites';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function useSiteList(params) {
  return usePagedQuery({ resource: 'sites', listPage: listSites, params });
}

export function useDeleteSite() {
  return useApiMutation(deleteSite, ['sites']);
}
