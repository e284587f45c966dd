import type { ReactElement } from 'react';
import { fetchBlob } from '../services/fileStorage';
import { shareImage, shareText } from '../services/shareReceiver';
import { useDevRoute } from './devQueries';

export function SharePanel(): ReactElement {
  const samples = useDevRoute('/dev/samples');
  return (
    <section>
      <h2>Share to Bitepin</h2>
      <fieldset className="chips">
        <legend>Sample videos</legend>
        {samples?.links.map(({ label, url }) => (
          <button key={url} title={url} onClick={() => shareText(url)}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset className="chips">
        <legend>Sample screenshots</legend>
        {samples?.screenshots.map(({ id, label, path }) => (
          <button key={id} onClick={async () => shareImage(new File([await fetchBlob(path)], id))}>
            {label}
          </button>
        ))}
      </fieldset>
      <form action={formData => shareText(String(formData.get('text')))}>
        <textarea
          name="text"
          aria-label="Text to share"
          placeholder="Any link or text"
          rows={1}
          required
        />
        <button>Share</button>
      </form>
    </section>
  );
}
