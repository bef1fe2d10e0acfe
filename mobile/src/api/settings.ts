import { accountRoutes } from '@marketplace/contract/accounts';
import { erasureRoutes, type DeletionOutlook } from '@marketplace/contract/erasure';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { discardDrafts } from '../lib/drafts/draft';
import { setLanguage } from '../lib/i18n';
import { endSession } from '../lib/session';
import { onFrame } from '../lib/socket';
import { accountStorage } from '../lib/storage';
import { listKey, refresh, showRecord } from './cache';
import { call } from './client';
import { useWrite, type Write } from './hooks';

const outlookKey = listKey('account', 'deletion');

export function useUpdateAccount(): Write<typeof accountRoutes.updateAccount> {
  return useWrite(accountRoutes.updateAccount, {
    // In order, so that the last of two quick choices stands.
    scope: { id: 'account' },
    onSuccess(account) {
      showRecord('account', account);
      setLanguage(account.language);
      // The server words some of what it sends.
      void refresh();
    },
  });
}

export function useChangePassword(): Write<typeof accountRoutes.changePassword> {
  return useWrite(accountRoutes.changePassword, { gcTime: 0 });
}

export function useRequestPasswordReset(): Write<typeof accountRoutes.requestPasswordReset> {
  return useWrite(accountRoutes.requestPasswordReset);
}

export function useResetPassword(): Write<typeof accountRoutes.resetPassword> {
  return useWrite(accountRoutes.resetPassword, { gcTime: 0 });
}

export function useDeletionOutlook(): UseQueryResult<DeletionOutlook> {
  // A change to any deal may lift a blocker.
  useEffect(() => onFrame('record.changed', () => void refresh({ queryKey: outlookKey })), []);
  return useQuery({
    queryKey: outlookKey,
    queryFn: ({ signal }) => call(erasureRoutes.previewDeletion, { signal }),
    staleTime: 0,
  });
}

/** Unlike signing out, it leaves no draft on the device. */
export async function deleteAccount(accountId: string, lostBalanceCents: number): Promise<void> {
  try {
    await call(erasureRoutes.deleteAccount, { query: { lostBalanceCents }, endsSession: true });
  } catch (error) {
    void refresh({ queryKey: outlookKey });
    throw error;
  }
  endSession();
  discardDrafts(accountId);
  accountStorage(accountId).clearAll();
}
