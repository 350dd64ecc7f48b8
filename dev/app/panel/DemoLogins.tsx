import type { User } from '@daykeel/domain';
import { useState } from 'react';
import type { Services } from '../../../src/services/services';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../demo/logins';

export function DemoLogins({ services, onSignedIn }: { services: Services; onSignedIn(): void }) {
  const { api, session, ports } = services;
  const [failure, setFailure] = useState('');

  async function signIn(email: string) {
    const current = session.state.getState();
    if (current.status === 'signedIn') {
      await current.account.sync.run();
      if (current.account.sync.status.getState().unsent > 0)
        throw new Error('This phone has unsent changes. Go online first.');
      await session.signOut();
    }
    const login = { email, password: DEMO_PASSWORD, deviceName: ports.device.name };
    await session.signIn(
      (await api.post<{ token: string; user: User }>('/auth/login', login)).data,
    );
    setFailure('');
    onSignedIn();
  }

  return (
    <section>
      <h2>Sign in as</h2>
      <div className="pairs">
        {Object.values(DEMO_LOGINS).map(({ email, label }) => (
          <button
            key={email}
            onClick={() => signIn(email).catch((error: Error) => setFailure(error.message))}
          >
            {label}
            <small>{email}</small>
          </button>
        ))}
      </div>
      {failure && <p role="alert">{failure}</p>}
      <small>The password is {DEMO_PASSWORD}. Another tab is another phone.</small>
    </section>
  );
}
