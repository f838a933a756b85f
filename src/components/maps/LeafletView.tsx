import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useServices } from '../../hooks/useServices';
import type { TileSource } from '../../ports/parts';
import { usePalette } from '../../theme/palette';
import type { FromPage, ToPage } from './page/protocol';
import { PageFrame } from './PageFrame';
import { pageHtml } from './pageHtml';
import type { PageHandle, SceneViewProps } from './scene';

interface LeafletViewProps extends SceneViewProps {
  /** Null leaves the blank grid. */
  tiles: TileSource | null;
}

/** The page loads once and is then updated by messages. */
export const LeafletView = ({
  ref,
  scene,
  initialCamera,
  onEvent,
  tiles,
}: LeafletViewProps) => {
  const { maps } = useServices();
  const { isDark } = usePalette();
  const html = useMemo(() => pageHtml(maps), [maps]);
  const page = useRef<PageHandle>(null);
  const camera = useRef(initialCamera);
  // The OS can end a WebView's process; each load needs everything again.
  const [loads, setLoads] = useState(0);

  const post = useCallback(
    (message: ToPage) => {
      if (loads > 0) {
        page.current?.post(JSON.stringify(message));
      }
    },
    [loads],
  );

  useImperativeHandle(ref, () => ({
    moveTo(next) {
      camera.current = next;
      post({ type: 'camera', camera: next });
    },
  }));
  useEffect(() => post({ type: 'camera', camera: camera.current }), [post]);
  useEffect(
    () => post({ type: 'background', tiles, isDark }),
    [post, tiles, isDark],
  );
  useEffect(() => post({ type: 'scene', scene }), [post, scene]);

  const onMessage = (text: string) => {
    const message = JSON.parse(text) as FromPage;
    if (message.type === 'loaded') {
      setLoads(count => count + 1);
      return;
    }
    if (message.type === 'cameraMoved') {
      camera.current = message.camera;
    }
    onEvent(message);
  };

  return <PageFrame ref={page} html={html} onMessage={onMessage} />;
};
