import { useMutation } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactElement } from 'react';
import type { SignInResult } from '../../../src/api/schema';
import { API_PATH_PREFIX } from '../apiProxy.mts';
import { useDeviceStore } from '../deviceStore';
import { useDevRoute } from './devQueries';

const CODE_POLL_INTERVAL_MS = 1500;

interface LoginsPanelProps {
  logins: { email: string; description: string }[];
  password: string;
  onSignIn(): void;
}

export function LoginsPanel({ logins, password, onSignIn }: LoginsPanelProps): ReactElement {
  const lastEmail = useDevRoute('/dev/last-code', CODE_POLL_INTERVAL_MS);
  const { mutate: signIn, error } = useMutation({
    networkMode: 'always',
    mutationFn: (email: string) =>
      axios.post<SignInResult>(`${API_PATH_PREFIX}/auth/login`, { email, password }),
    onSuccess({ data: { token, account } }) {
      useDeviceStore.setState({ storedSession: JSON.stringify({ token, userId: account.id }) });
      onSignIn();
    },
  });

  return (
    <section>
      <h2>Sign in as</h2>
      <div className="logins">
        {logins.map(({ email, description }) => (
          <button key={email} onClick={() => signIn(email)}>
            {email}
            <small>{description}</small>
          </button>
        ))}
      </div>
      {error && <p role="alert">Could not sign in: {error.message}</p>}
      <dl>
        <dt>Password</dt>
        <dd>{password}</dd>
        <dt>{lastEmail?.email ? `Code for ${lastEmail.email}` : 'Last emailed code'}</dt>
        <dd>{lastEmail?.code ?? 'None yet'}</dd>
      </dl>
    </section>
  );
}
