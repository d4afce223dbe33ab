import { useEffect, useEffectEvent, useState } from 'react';

async function fetchPage(url, headers, signal) {
  const response = await fetch(url, { headers, signal });
  const { ok, status } = response;
  if (!ok) throw Object.assign(new Error(`HTTP ${status}`), { status });
  return response.text();
}

/** A frame cannot send headers, so the page is fetched first, and shown without its scripts. */
export function WebPage({ url, headers, label, mayNavigate, onLoad, onError }) {
  const [html, setHtml] = useState(null);
  const reportError = useEffectEvent((error) => onError(error));

  useEffect(() => {
    const unmounting = new AbortController();
    const { signal } = unmounting;
    fetchPage(url, headers, signal).then(setHtml, (error) => signal.aborted || reportError(error));
    return () => unmounting.abort();
  }, [url, headers]);

  function reportLink(click) {
    const link = click.target.closest('a[href]');
    if (!link) return;
    click.preventDefault();
    mayNavigate(new URL(link.getAttribute('href'), url).href);
  }

  function followLinks({ target: frame }) {
    frame.contentDocument.addEventListener('click', reportLink);
    onLoad();
  }

  if (html === null) return null;
  return (
    <iframe
      title={label}
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={followLinks}
      style={{ flex: 1, border: 0 }}
    />
  );
}
