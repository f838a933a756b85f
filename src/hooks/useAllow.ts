import type { PermissionKind } from '../ports/device';
import { useServices } from './useServices';

/** Asks for a permission again, or opens the system's settings when the phone no longer asks. */
export function useAllow(kind: PermissionKind) {
  const { access } = useServices();
  return () =>
    void access
      .request(kind)
      .then(answer => answer === 'blocked' && access.openAppSettings());
}
