import { useRef, type KeyboardEvent } from 'react';
import { useServices } from '../../hooks/useServices';
import type { DialKeyProps } from './dialKeyProps';

export const SURFACE_STYLE = {
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'pointer',
};

const KEY_STYLE = {
  position: 'absolute',
  display: 'flex',
  flexDirection: 'column',
  alignItems: 'center',
  justifyContent: 'center',
  padding: 0,
  border: 0,
  borderRadius: 12,
  background: 'none',
  cursor: 'inherit',
} as const;

/** A keyboard holds Space or Enter as a finger would. A click with no pointer behind it is a screen reader's. */
export const DialKey = ({
  trainKey,
  label,
  isSelected,
  isDisabled,
  box,
  children,
}: DialKeyProps) => {
  const { train } = useServices();
  const isDown = useRef(false);

  const release = () => {
    if (isDown.current) {
      isDown.current = false;
      train.release();
    }
  };
  const onKey = (event: KeyboardEvent) => {
    if (event.key !== ' ' && event.key !== 'Enter') {
      return;
    }
    // Otherwise the browser clicks, once for every repeat of a held key.
    event.preventDefault();
    if (event.type === 'keyup') {
      release();
    } else if (!event.repeat) {
      isDown.current = true;
      train.press(trainKey);
    }
  };

  return (
    <button
      type="button"
      aria-label={label}
      aria-pressed={isSelected}
      aria-disabled={isDisabled}
      onKeyDown={onKey}
      onKeyUp={onKey}
      onBlur={release}
      onClick={({ detail }) => detail === 0 && train.activate(trainKey)}
      onContextMenu={event => event.preventDefault()}
      style={{ ...KEY_STYLE, ...box }}
    >
      {children}
    </button>
  );
};
