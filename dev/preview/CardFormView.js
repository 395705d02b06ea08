import { useEffect, useRef } from 'react';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** A page cannot observe its frame's navigation, so the fake gateway's last page posts a message. */
export function CardFormView({ label, formUrl, returnUrl, onLoad, onReturn }) {
  const frameRef = useRef(null);

  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source === frameRef.current?.contentWindow && data?.navigatedTo === returnUrl) onReturn();
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrl, onReturn]);

  return <iframe ref={frameRef} title={label} src={formUrl} onLoad={onLoad} style={FRAME_STYLE} />;
}
