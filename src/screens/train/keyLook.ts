import type { CommandKind } from '../../domain/records';
import type { TrainKey } from '../../services/trainControl';
import type { Palette } from '../../theme/palette';

export interface KeyLook {
  fill: string;
  edge: string;
  ink: string;
}

/** Selected is solid and the rest are hollow, which reads in sunlight and without colour. */
export function keyLook(
  palette: Palette,
  key: TrainKey,
  selected: CommandKind,
  isDisabled: boolean,
): KeyLook {
  const { grey, red, card, text, outline, onFill, danger, primary, border } =
    palette;
  if (isDisabled) {
    return { fill: grey.tint, edge: border, ink: grey.ink };
  }
  if (key === 'send' || key === selected) {
    const fill = selected === 'shock' ? danger : primary;
    return { fill, edge: key === 'shock' ? text : fill, ink: onFill };
  }
  return key === 'shock'
    ? { fill: red.tint, edge: danger, ink: red.ink }
    : { fill: card, edge: outline, ink: text };
}
