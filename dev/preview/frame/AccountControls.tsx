// Switches between the test logins and shows the latest sign-in code.

import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { TEST_LOGINS, TOKEN_STORAGE_KEY } from '../../previewContract';
import { ChoiceRow, type Choices } from './ChoiceRow';
import { createTestSession, fetchLatestCode, fetchUser } from './controlApi';
import { ControlRow } from './ControlRow';

const CODE_POLL_INTERVAL_MS = 2_000;

const LOGINS: Choices<string | null> = [
  ['Signed out', null],
  ...TEST_LOGINS.map(({ handle, role }): [string, string] => [
    role === 'member' ? handle : `${handle} (${role})`,
    handle,
  ]),
];

function loadToken(): string | null {
  return localStorage.getItem(TOKEN_STORAGE_KEY);
}

interface AccountControlsProps {
  onTokenReplaced: () => void;
}

export function AccountControls({ onTokenReplaced }: AccountControlsProps) {
  const [token, setToken] = useState(loadToken);

  // The app signs in and out by itself too.
  useEffect(() => {
    const refreshToken = () => setToken(loadToken());
    window.addEventListener('storage', refreshToken);
    return () => window.removeEventListener('storage', refreshToken);
  }, []);

  const { data: user } = useQuery({
    queryKey: ['user', token],
    queryFn: token ? () => fetchUser(token) : skipToken,
  });
  const { data: mailedCode } = useQuery({
    queryKey: ['latestCode'],
    queryFn: fetchLatestCode,
    refetchInterval: CODE_POLL_INTERVAL_MS,
  });

  const { mutate: switchLogin, error } = useMutation({
    async mutationFn(handle: string | null) {
      if (handle) {
        localStorage.setItem(
          TOKEN_STORAGE_KEY,
          await createTestSession(handle)
        );
      } else {
        localStorage.removeItem(TOKEN_STORAGE_KEY);
      }
      setToken(loadToken());
      onTokenReplaced();
    },
  });

  return (
    <section>
      <h2>Account</h2>
      <ChoiceRow
        label="Test login"
        choices={LOGINS}
        value={token ? (user?.handle ?? undefined) : null}
        onChange={switchLogin}
      />
      <output>{error?.message}</output>
      <ControlRow label="Mailed code">
        {mailedCode && <code>{mailedCode.code}</code>}
        <output>{mailedCode ? `to ${mailedCode.email}` : 'None yet'}</output>
      </ControlRow>
    </section>
  );
}
