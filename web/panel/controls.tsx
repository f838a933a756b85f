import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../src/components/common/Icon';

export const Section = ({
  title,
  className,
  children,
}: {
  title: string;
  className?: string;
  children: ReactNode;
}) => (
  <section className={className} aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);

interface PushButtonProps {
  icon?: IconName;
  isOn?: boolean;
  onClick: () => void;
  children: ReactNode;
}

/** With `isOn` it is a toggle or one of a set; without, a plain button. */
export const PushButton = ({
  icon,
  isOn,
  onClick,
  children,
}: PushButtonProps) => (
  <button type="button" aria-pressed={isOn} onClick={onClick}>
    {icon && <Icon name={icon} colour="inherit" size={17} />}
    {children}
  </button>
);
