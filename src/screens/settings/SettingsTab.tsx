import { Page } from '../../components/common/Page';
import { Segmented } from '../../components/common/Segmented';
import type { Collar, Preferences } from '../../domain/records';
import { useRoutes } from '../../hooks/routes';
import { useAllow } from '../../hooks/useAllow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { preferencesChanged } from '../../store/slices/preferences';
import { BlockRow, Group, LinkRow, SwitchRow } from './SettingRows';
import { useDataActions } from './useDataActions';

const ENGINES = [
  ['auto', 'Auto'],
  ['global', 'Global'],
  ['china', 'China'],
] as const;
const UNITS = [
  ['ft', 'Feet'],
  ['m', 'Metres'],
] as const;

const PRIVACY =
  'There is no account and no analytics. Fences, positions and history stay on this phone, are left out of its backups, and leave it only if you export them.\n\nText that you submit to address search goes to the search service. The map asks its provider for tiles, which shows the provider the area you are viewing; Google’s map also sends Google its own usage and device data. Both services see your internet address.';

const collarSubtitle = ({ isActive, state }: Collar) =>
  isActive ? `In use, ${state}` : 'Not in use';

export const SettingsTab = () => {
  const navigation = useRoutes();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const collars = useAppSelector(state => state.collars);
  const hasLocation = useAppSelector(
    state => state.device.location === 'granted',
  );
  const allowLocation = useAllow('location');
  const { exportHistory, deleteAll } = useDataActions();
  const change = (changes: Partial<Preferences>) =>
    dispatch(preferencesChanged(changes));

  return (
    <Page>
      <Group label="Map">
        <BlockRow
          title="Map engine"
          subtitle="Auto uses the China map in mainland China."
        >
          <Segmented
            label="Map engine"
            options={ENGINES}
            value={settings.mapEngine}
            onChange={mapEngine => change({ mapEngine })}
          />
        </BlockRow>
        <BlockRow title="Units">
          <Segmented
            label="Units"
            options={UNITS}
            value={settings.units}
            onChange={units => change({ units })}
          />
        </BlockRow>
        <SwitchRow
          title="Show my position"
          isOn={settings.showOwner}
          onChange={showOwner => change({ showOwner })}
        />
        {settings.showOwner && !hasLocation && (
          <LinkRow
            title="Allow location"
            subtitle="The map cannot show you without it."
            onPress={allowLocation}
          />
        )}
      </Group>
      <Group label="Collars">
        {collars.map(collar => (
          <LinkRow
            key={collar.id}
            title={collar.nickname}
            subtitle={collarSubtitle(collar)}
            onPress={() =>
              navigation.navigate('Collar', { collarId: collar.id })
            }
          />
        ))}
        <LinkRow
          title="Add a collar"
          onPress={() => navigation.navigate('Pairing')}
        />
      </Group>
      <Group label="Records">
        <LinkRow
          title="History"
          subtitle="Alarms and commands"
          onPress={() => navigation.navigate('History')}
        />
        <LinkRow
          title="Export history"
          subtitle="Share it as a CSV file"
          onPress={exportHistory}
        />
      </Group>
      <Group label="Privacy">
        <BlockRow title="Your data stays here" subtitle={PRIVACY} />
        <LinkRow
          title="Delete all data"
          isDanger
          onPress={() => void deleteAll()}
        />
      </Group>
    </Page>
  );
};
