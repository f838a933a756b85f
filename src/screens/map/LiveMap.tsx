import { useState } from 'react';
import type { Cover } from '../../components/maps/camera';
import { FenceMap } from '../../components/maps/FenceMap';
import { useLiveScene } from './useLiveScene';

interface LiveMapProps {
  /** How often the owner has asked to centre on the dog. */
  centrings: number;
  cover: Cover;
}

/** Shows the fence with the dog. After Centre on dog it follows the dog alone, until the fence changes. */
export const LiveMap = ({ centrings, cover }: LiveMapProps) => {
  const { scene, overview } = useLiveScene();
  const [since, setSince] = useState({ key: overview.key, centrings });
  if (since.key !== overview.key) {
    setSince({ key: overview.key, centrings });
  }
  const subject =
    scene.dog && since.key === overview.key && centrings > since.centrings
      ? { key: `dog ${centrings}`, points: [scene.dog.at] }
      : overview;
  return <FenceMap scene={scene} subject={subject} cover={cover} />;
};
