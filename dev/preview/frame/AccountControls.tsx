// Switches between the test logins and shows the latest sign-in code.

import { activateSession } from '@hereabouts/mobile/src/services/storage/storedSession';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { TEST_LOGINS } from '../../previewContract';
import { readToken, tokenStorage } from '../device/tokenStorage';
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

interface AccountControlsProps {
  onTokenReplaced: () => void;
}

export function AccountControls({ onTokenReplaced }: AccountControlsProps) {
  const [token, setToken] = useState(readToken);

  // The app also changes the stored token, on sign-in and sign-out.
  useEffect(() => {
    const refreshToken = () => setToken(readToken());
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
      const session = handle ? await createTestSession(handle) : null;
      await activateSession(tokenStorage, session);
      setToken(readToken());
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
