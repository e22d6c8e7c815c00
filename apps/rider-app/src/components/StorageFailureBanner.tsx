import { NoticeBanner } from '@buscue/ui';

import { useAppStore, useRuntime } from '../runtime/runtime.hooks';
import { STORAGE_FAILURE_TEXT } from '../storage/persistence';

export function StorageFailureBanner() {
  const { synchronizeStorage } = useRuntime();
  const hasStorageFailure = useAppStore('device', (device) => device.hasStorageFailure);
  if (!hasStorageFailure) return null;
  return (
    <NoticeBanner
      tone="failure"
      icon="content-save-alert"
      text={STORAGE_FAILURE_TEXT}
      detail="The phone’s storage may be full. Free some space, then tap to try again."
      onPress={() => void synchronizeStorage()}
    />
  );
}
