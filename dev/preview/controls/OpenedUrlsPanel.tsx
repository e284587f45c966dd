import type { ReactElement } from 'react';
import { useDeviceStore } from '../deviceStore';

const MAX_URL_COUNT = 3;

function RecentUrls({ label, urls }: { label: string; urls: string[] }): ReactElement {
  const recentUrls = [...new Set(urls.toReversed())].slice(0, MAX_URL_COUNT);
  return (
    <fieldset>
      <legend>{label}</legend>
      {recentUrls.length === 0 && 'Nothing yet'}
      {recentUrls.map(url => (
        <a key={url} href={url} title={url} target="_blank" rel="noreferrer">
          {url}
        </a>
      ))}
    </fieldset>
  );
}

export function OpenedUrlsPanel(): ReactElement {
  const { openedUrls, sharedUrls } = useDeviceStore();
  return (
    <section>
      <h2>Other apps</h2>
      <RecentUrls label="Opened by Bitepin" urls={openedUrls} />
      <RecentUrls label="Sent to the share sheet" urls={sharedUrls} />
    </section>
  );
}
