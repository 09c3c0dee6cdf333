import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../stores/account';
import type { UserState } from '../stores/userStore';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount requires an AccountContext provider');
  }
  return account;
}

export function useUser(): UserState {
  return useStore(useAccount().userStore);
}
