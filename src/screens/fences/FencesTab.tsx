import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { Placeholder } from '../../components/common/Placeholder';
import { useRoutes } from '../../hooks/routes';
import { useAppSelector } from '../../hooks/useStore';
import { FenceRow } from './FenceRow';

export const FencesTab = () => {
  const navigation = useRoutes();
  const fences = useAppSelector(state => state.fences);
  const create = (
    <Button
      title="Create fence"
      icon="plus"
      onPress={() => navigation.navigate('FenceEditor')}
    />
  );
  return fences.length === 0 ? (
    <Page>
      <Placeholder
        icon="fence"
        title="No safe zones yet"
        text="Draw a circle or a polygon round the place where your dog may roam."
      >
        {create}
      </Placeholder>
    </Page>
  ) : (
    <Page footer={create}>
      {fences.map(fence => (
        <FenceRow key={fence.id} fence={fence} />
      ))}
    </Page>
  );
};
