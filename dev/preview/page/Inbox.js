import {useEffect, useState} from 'react';

/** What leaves the system: codes sent by the server, and links that a phone hands to another app. */
const Inbox = ({codes}) => {
  const [copied, setCopied] = useState();
  const [link, setLink] = useState();
  useEffect(() => {
    const show = ({detail}) => setLink(detail);
    document.addEventListener('handover', show);
    return () => document.removeEventListener('handover', show);
  }, []);

  return (
    <section className="inbox" aria-label="Sign-in codes" aria-live="polite">
      <h2>Sign-in codes</h2>
      {codes.length === 0 && (
        <p>Sign in with any e-mail or phone. The code appears here.</p>
      )}
      {codes.map(({to, code}) => (
        <div className="code" key={to + code}>
          <span>{to}</span>
          <strong>{code}</strong>
          <button
            onClick={() =>
              navigator.clipboard.writeText(code).then(() => setCopied(code))
            }>
            {copied === code ? 'Copied' : 'Copy'}
          </button>
        </div>
      ))}
      {link && (
        <a
          href={link}
          target="_blank"
          rel="noreferrer"
          onClick={() => setLink()}>
          Open {link}
        </a>
      )}
    </section>
  );
};

export default Inbox;
