import { useEffect } from 'react';
import {
  changeUserRole,
  createUser,
  deactivateUser,
  getMailStatus,
  getUser,
  listUsers,
  reactivateUser,
  resendInvitation,
  updateUser,
} from '../services/users';
import { MINUTE_MS } from '../utils/time';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const CHANGED_RESOURCES = ['users', 'drivers', 'today', 'alerts'];
// A stopped mail worker sends no event, so the delay that it causes is found by polling.
const POLLING_OPTIONS = { refetchInterval: MINUTE_MS };

export function useUserList(params) {
  const list = usePagedQuery({ resource: 'users', listPage: listUsers, params });
  const { refetch } = list.query;
  const delayedCount = useMailStatus()?.delayedCount;

  // The rows say whose e-mail is delayed, so they follow the polled count.
  useEffect(() => {
    if (delayedCount) refetch();
  }, [delayedCount, refetch]);

  return list;
}

export function useUserDetail(userId) {
  const fetchUser = (client) => getUser(client, userId);
  return useApiQuery(['users', 'detail', userId], fetchUser, POLLING_OPTIONS);
}

export function useMailStatus() {
  return useApiQuery(['users', 'mailStatus'], getMailStatus, POLLING_OPTIONS).data;
}

export function useUserActions() {
  return {
    createUser: useApiMutation(createUser, CHANGED_RESOURCES),
    updateUser: useApiMutation(updateUser, CHANGED_RESOURCES),
    changeUserRole: useApiMutation(changeUserRole, CHANGED_RESOURCES),
    resendInvitation: useApiMutation(resendInvitation, ['users']),
    deactivateUser: useApiMutation(deactivateUser, CHANGED_RESOURCES),
    reactivateUser: useApiMutation(reactivateUser, CHANGED_RESOURCES),
  };
}
