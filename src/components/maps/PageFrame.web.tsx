import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import type { PageFrameProps } from './scene';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
} as const;

export const PageFrame = ({ ref, html, onMessage }: PageFrameProps) => {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    post: text => frame.current?.contentWindow?.postMessage(text, '*'),
  }));
  const receive = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === frame.current?.contentWindow) {
      onMessage(data);
    }
  });
  useLayoutEffect(() => {
    const listener = (event: MessageEvent<string>) => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);
  return (
    <iframe
      ref={frame}
      title="Map"
      sandbox="allow-scripts"
      srcDoc={html}
      style={FILL}
    />
  );
};
