import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { layout } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { useAsk } from '../../components/modals/DialogHost';
import { draftOf, reviewDraft, type FenceDraft } from '../../domain/fenceDraft';
import type { StackProps } from '../../hooks/routes';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { EditorMap } from './EditorMap';
import { FenceFields } from './FenceFields';

const DRAGGING_HINT = {
  circle: 'Long-press the map to move the centre',
  polygon: 'Tap to add a corner; hold and drag to move one',
};

export const FenceEditorScreen = ({
  navigation,
  route,
}: StackProps<'FenceEditor'>) => {
  const { ownerData } = useServices();
  const palette = usePalette();
  const ask = useAsk();
  const units = useAppSelector(state => state.settings.units);
  const fence = useAppSelector(state =>
    state.fences.find(({ id }) => id === route.params?.fenceId),
  );
  const [original] = useState(() => draftOf(fence, units));
  const [draft, setDraft] = useState(original);
  const [isSaved, setSaved] = useState(false);
  const review = reviewDraft(draft, units);
  const change = (changes: Partial<FenceDraft>) =>
    setDraft(old => ({ ...old, ...changes }));

  const hasChanges = JSON.stringify(draft) !== JSON.stringify(original);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => {
    void ask({
      icon: 'pencil-off',
      tone: 'red',
      title: 'Discard changes?',
      body: 'This fence has changes that are not saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });
  // Leaving waits for the render that lifts the guard above.
  useEffect(() => {
    if (isSaved) {
      navigation.popTo('Tabs', { screen: 'Fences' });
    }
  }, [isSaved, navigation]);

  const save = () => {
    if (review.form && !isSaved) {
      ownerData.saveFence(review.form, fence?.id);
      setSaved(true);
    }
  };

  const isDrawn = draft.shape === 'polygon' && draft.vertices.length >= 3;
  const isWrong = isDrawn && review.shapeFault !== null;
  const tone = isWrong ? 'red' : 'blue';
  return (
    <View style={layout.fill}>
      <EditorMap
        fence={fence}
        draft={draft}
        shape={review.outline}
        isWrong={isWrong}
        onChange={setDraft}
      />
      <AppText
        testID="shape-status"
        variant="label"
        tone={tone}
        aria-live="polite"
        isCentred
        isCompact
        style={[styles.status, { backgroundColor: palette[tone].tint }]}
      >
        {review.shapeFault ?? DRAGGING_HINT[draft.shape]}
      </AppText>
      <View style={styles.form}>
        <Page
          footer={
            <Button title="Save" disabled={!review.form} onPress={save} />
          }
        >
          <FenceFields
            draft={draft}
            review={review}
            units={units}
            onChange={change}
          />
        </Page>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  status: { padding: space.sm },
  // The map gives way first, so that a keyboard leaves a field and its error in view.
  form: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
