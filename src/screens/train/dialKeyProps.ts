import type { ReactNode } from 'react';
import type { TrainKey } from '../../services/trainControl';

export interface DialKeyProps {
  trainKey: TrainKey;
  label: string;
  /** Undefined for Send, which is not a choice. */
  isSelected: boolean | undefined;
  isDisabled: boolean;
  box: { left: number; top: number; width: number; height: number };
  children: ReactNode;
}
