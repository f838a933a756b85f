import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { COMMAND_ICON } from '../../components/common/commandIcons';
import { Icon } from '../../components/common/Icon';
import { layout } from '../../components/common/layout';
import { Pill } from '../../components/common/Pill';
import { commandText } from '../../domain/wording';
import { useAppSelector } from '../../hooks/useStore';
import { usePalette } from '../../theme/palette';
import { FEEDBACK } from './feedbackText';

export const RecentCommands = () => {
  const { muted } = usePalette();
  const recent = useAppSelector(state => state.training.recent);
  if (recent.length === 0) {
    return (
      <AppText variant="secondary" tone="muted">
        Start with sound, and use the lowest intensity that works.
      </AppText>
    );
  }
  return (
    <View role="list" aria-label="Recent commands" style={layout.stack}>
      {recent.map(({ id, kind, intensity, outcome }) => (
        <View key={id} role="listitem" style={layout.wrappingRow}>
          <Icon name={COMMAND_ICON[kind]} colour={muted} size={16} />
          <AppText variant="label" style={layout.grow}>
            {commandText(kind, intensity)}
          </AppText>
          <Pill text={FEEDBACK[outcome].title} tone={FEEDBACK[outcome].tone} />
        </View>
      ))}
    </View>
  );
};
