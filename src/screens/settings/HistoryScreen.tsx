import { format } from 'date-fns/format';
import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { COMMAND_ICON } from '../../components/common/commandIcons';
import { IconDisc } from '../../components/common/Icon';
import { layout } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { Placeholder } from '../../components/common/Placeholder';
import { useAsk } from '../../components/modals/DialogHost';
import { entryTime, isAlarm, type HistoryEntry } from '../../domain/history';
import { LOG_ENTRIES_KEPT } from '../../domain/limits';
import { formatNumber } from '../../domain/units';
import {
  commandText,
  END_LABEL,
  minutesAndSeconds,
} from '../../domain/wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { historyCleared } from '../../store/events';
import { selectHistory } from '../../store/selectors';
import { space } from '../../theme/metrics';

const KEPT = formatNumber(LOG_ENTRIES_KEPT);
const RETENTION = `The newest ${KEPT} alarms and ${KEPT} commands are kept.`;

function describe(entry: HistoryEntry) {
  if (!isAlarm(entry)) {
    return {
      icon: COMMAND_ICON[entry.kind],
      tone: entry.kind === 'shock' ? 'orange' : 'blue',
      title: commandText(entry.kind, entry.intensity),
      outcome: entry.acked ? 'Acknowledged' : 'Not acknowledged',
    } as const;
  }
  const { level, startedAt, endedAt, endReason } = entry;
  return {
    icon: 'alarm-light',
    tone: 'red',
    title: `Alarm, level ${level}`,
    outcome:
      endedAt === null || endReason === null
        ? 'Running'
        : `${END_LABEL[endReason]} after ${minutesAndSeconds(
            endedAt - startedAt,
          )}`,
  } as const;
}

const HistoryRow = memo(({ entry }: { entry: HistoryEntry }) => {
  const nickname = useAppSelector(
    state => state.collars.find(({ id }) => id === entry.collarId)?.nickname,
  );
  const { icon, tone, title, outcome } = describe(entry);
  return (
    <Card role="listitem" stripe={tone} style={[layout.row, styles.row]}>
      <IconDisc name={icon} tone={tone} />
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{outcome}</AppText>
        <AppText variant="caption" tone="muted">
          {format(entryTime(entry), 'd MMM yyyy, HH:mm:ss')} · {nickname}
        </AppText>
      </View>
    </Card>
  );
});

const renderRow = ({ item }: { item: HistoryEntry }) => (
  <HistoryRow entry={item} />
);

export const HistoryScreen = () => {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const entries = useAppSelector(selectHistory);
  if (entries.length === 0) {
    return (
      <Page>
        <Placeholder
          icon="history"
          title="No history yet"
          text={`Alarms and commands will be listed here. ${RETENTION}`}
        />
      </Page>
    );
  }
  const clear = async () => {
    const isConfirmed = await ask({
      icon: 'delete',
      tone: 'red',
      title: 'Clear the history?',
      body: 'Every past alarm and command is erased. This cannot be undone.',
      confirm: 'Clear',
    });
    if (isConfirmed) {
      dispatch(historyCleared());
    }
  };
  return (
    <FlatList
      role="list"
      data={entries}
      renderItem={renderRow}
      windowSize={5}
      contentContainerStyle={[layout.column, layout.stack]}
      ListHeaderComponent={
        <View style={layout.row}>
          <AppText variant="caption" tone="muted" style={layout.fill}>
            {RETENTION}
          </AppText>
          <Button title="Clear all" kind="plain" onPress={() => void clear()} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  row: { gap: space.md, paddingVertical: space.md },
});
