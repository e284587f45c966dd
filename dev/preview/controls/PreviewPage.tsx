import { useReducer, useState, type ReactElement } from 'react';
import iconUrl from '../../../scripts/assets/icon.svg?url';
import { ChoiceRow } from './ChoiceRow';
import { DeviceSettings } from './DeviceSettings';
import { useDevRoute } from './devQueries';
import { LoginsPanel } from './LoginsPanel';
import { OpenedUrlsPanel } from './OpenedUrlsPanel';
import { SharePanel } from './SharePanel';

/** An iframe takes its `prefers-color-scheme` from its element's `color-scheme`. */
const COLOR_SCHEMES = { System: 'light dark', Light: 'light', Dark: 'dark' };

export function PreviewPage(): ReactElement {
  const [launchCount, restartApp] = useReducer(count => count + 1, 0);
  const [colorScheme, setColorScheme] = useState(COLOR_SCHEMES.System);
  const testLogins = useDevRoute('/dev/logins');

  return (
    <main>
      <div className="phone">
        {testLogins ? (
          <iframe key={launchCount} title="Bitepin" src="/phone.html" style={{ colorScheme }} />
        ) : (
          <p role="status">Waiting for the server. Its first start analyzes the sample videos.</p>
        )}
      </div>
      <div className="panels">
        <header>
          <img src={iconUrl} alt="" />
          <h1>Bitepin preview</h1>
          <button onClick={restartApp}>Restart app</button>
        </header>
        <div>
          {testLogins && (
            <>
              <LoginsPanel {...testLogins} onSignIn={restartApp} />
              <SharePanel />
            </>
          )}
        </div>
        <div>
          <section>
            <h2>Phone</h2>
            <ChoiceRow
              label="Theme"
              options={COLOR_SCHEMES}
              value={colorScheme}
              onChange={setColorScheme}
            />
            <DeviceSettings />
          </section>
          <OpenedUrlsPanel />
        </div>
      </div>
    </main>
  );
}
