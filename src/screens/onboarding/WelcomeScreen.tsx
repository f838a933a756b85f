import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { layout } from '../../components/common/layout';
import type { StackProps } from '../../hooks/routes';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { PermissionKind } from '../../ports/device';
import { radii, space } from '../../theme/metrics';
import { FIXED, usePalette } from '../../theme/palette';
import { WELCOME_PAGES } from './welcomePages';

export const WelcomeScreen = ({ navigation }: StackProps<'Welcome'>) => {
  const { access } = useServices();
  const { card, primary, outline } = usePalette();
  const [index, setIndex] = useState(0);
  const [asked, setAsked] = useState<PermissionKind | null>(null);
  const page = WELCOME_PAGES[index] ?? WELCOME_PAGES[0];
  const { permission } = page;
  // Allowing it in the system settings clears the refusal on return.
  const isRefused = useAppSelector(
    ({ device }) =>
      asked !== null &&
      asked === permission?.kind &&
      device[asked] !== 'granted',
  );
  const { title, points } = isRefused && permission ? permission.refused : page;

  const next = () =>
    index + 1 < WELCOME_PAGES.length
      ? setIndex(index + 1)
      : navigation.navigate('Pairing');
  const request = async (kind: PermissionKind) =>
    (await access.request(kind)) === 'granted' ? next() : setAsked(kind);

  return (
    <View style={[layout.fill, { backgroundColor: card }]}>
      <ScrollView key={title} contentContainerStyle={layout.grow}>
        <View style={styles.hero}>
          <View style={styles.disc}>
            <Icon name={page.icon} colour={FIXED.white} size={64} />
          </View>
        </View>
        <View style={[styles.sheet, { backgroundColor: card }]}>
          <View style={[layout.column, styles.words]}>
            <AppText variant="title" role="heading" isCentred>
              {title}
            </AppText>
            {points.map(point => (
              <AppText key={point} tone="muted" isCentred>
                {point}
              </AppText>
            ))}
          </View>
        </View>
      </ScrollView>
      <View style={[layout.column, layout.stack]}>
        <View
          accessible
          role="img"
          aria-label={`Step ${index + 1} of ${WELCOME_PAGES.length}`}
          style={styles.dots}
        >
          {WELCOME_PAGES.map(other => (
            <View
              key={other.title}
              style={[
                styles.dot,
                { backgroundColor: outline },
                other === page && [
                  styles.activeDot,
                  { backgroundColor: primary },
                ],
              ]}
            />
          ))}
        </View>
        {!permission && <Button title="Next" onPress={next} />}
        {permission && !isRefused && (
          <Button
            title={permission.button}
            onPress={() => void request(permission.kind)}
          />
        )}
        {isRefused && (
          <Button title="Open settings" onPress={access.openAppSettings} />
        )}
        {permission && (
          <Button
            title={isRefused ? 'Continue without it' : 'Not now'}
            kind="plain"
            onPress={next}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xl,
    paddingBottom: space.xl + radii.sheet,
    backgroundColor: FIXED.navy,
  },
  disc: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: FIXED.navyDisc,
  },
  sheet: {
    marginTop: -radii.sheet,
    paddingTop: space.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  words: { gap: space.md, paddingHorizontal: space.xl },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    marginBottom: space.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  activeDot: { width: 24 },
});
