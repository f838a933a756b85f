import { useAsk } from '../../components/modals/DialogHost';
import { toast } from '../../components/modals/ToastHost';
import { useServices } from '../../hooks/useServices';

export function useDataActions() {
  const { ownerData } = useServices();
  const ask = useAsk();

  const exportHistory = () =>
    void ownerData.exportHistory().catch(() =>
      toast({
        icon: 'alert-circle',
        tone: 'red',
        title: 'Export failed',
        detail: 'Free some storage on this phone and try again.',
      }),
    );

  async function deleteAll() {
    const isConfirmed = await ask({
      icon: 'delete-forever',
      tone: 'red',
      title: 'Delete all data?',
      body: 'Monitoring stops, and every collar, fence, position and history entry is erased. This cannot be undone.',
      confirm: 'Delete all',
    });
    let shouldTry = isConfirmed;
    while (shouldTry && !(await ownerData.deleteAll())) {
      shouldTry = await ask({
        icon: 'alert-circle',
        tone: 'red',
        title: 'Some data is still on this phone',
        body: 'The phone refused to erase it. Try again, or uninstall the app.',
        confirm: 'Try again',
      });
    }
  }

  return { exportHistory, deleteAll };
}
