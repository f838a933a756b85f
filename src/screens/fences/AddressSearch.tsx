import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Touchable } from '../../components/common/Touchable';
import { useServices } from '../../hooks/useServices';
import type { Place } from '../../ports/geocoder';
import { radii, sizes, space, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const LONGEST_QUERY = 200;

export const AddressSearch = ({
  onFound,
}: {
  onFound: (place: Place) => void;
}) => {
  const { geocoder } = useServices();
  const { text: color, muted } = usePalette();
  const [text, setText] = useState('');
  const [result, setResult] = useState<string | Place[]>([]);
  const latestSearch = useRef(0);

  const choose = (place: Place) => {
    setResult([]);
    onFound(place);
  };

  const search = async () => {
    const query = text.trim();
    if (!geocoder || query === '') {
      setResult(geocoder ? [] : 'Address search is not set up in this build');
      return;
    }
    const thisSearch = ++latestSearch.current;
    setResult('Searching…');
    const places = await geocoder.search(query).catch(() => null);
    if (thisSearch !== latestSearch.current) {
      return;
    }
    const [best, ...others] = places ?? [];
    if (!best) {
      setResult(
        places
          ? 'No place found. Try a town or street name.'
          : 'Search unavailable offline',
      );
      return;
    }
    onFound(best);
    setResult(others.length > 0 ? [best, ...others] : []);
  };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <TextInput
          aria-label="Address"
          placeholder="Search for an address"
          placeholderTextColor={muted}
          returnKeyType="search"
          maxLength={LONGEST_QUERY}
          value={text}
          onChangeText={typed => {
            setText(typed);
            setResult([]);
          }}
          onSubmitEditing={() => void search()}
          style={[styles.input, { color }]}
        />
        <IconButton
          icon="magnify"
          label="Search"
          onPress={() => void search()}
        />
      </View>
      {typeof result === 'string' ? (
        <AppText variant="secondary" role="alert" style={styles.message}>
          {result}
        </AppText>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {result.map((place, i) => (
            <Touchable
              key={i}
              onPress={() => choose(place)}
              style={styles.place}
            >
              <AppText variant="secondary" numberOfLines={2}>
                {place.label}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    padding: 0,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingLeft: space.md,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.strong.fontSize,
    borderRadius: radii.control,
  },
  message: { padding: space.md, paddingTop: 0 },
  place: { paddingHorizontal: space.md },
});
