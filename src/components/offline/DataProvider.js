import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useUserRefresh } from '../../hooks/account';
import { useSavedVenueDownload } from '../../hooks/savedVenues';
import { useReceiptRecovery } from '../../hooks/supporter';
import { i18n } from '../../i18n';
import { startDataLayer } from '../../offline/dataLayer';
import { subscribeToDeviceState } from '../../offline/deviceState';
import { createQueryClient } from '../../offline/queryCache';
import { useServices } from '../../services/ServicesContext';
import { createSerialRunner } from '../../stores/serialRunner';
import { showToast } from '../../utils/toast';

// The data layer's stores are shared, so one instance must stop before the next one starts.
const runLifecycleStep = createSerialRunner();

function showUploadProgress({ sentCount, refusedCount, proposedCount }) {
  if (refusedCount > 0) {
    showToast({ type: 'error', message: i18n.t('queue.refusedToast', { count: refusedCount }) });
  } else if (proposedCount > 0) {
    showToast({ type: 'info', message: i18n.t('queue.editProposed') });
  } else if (sentCount > 0) {
    showToast({ message: i18n.t('queue.sentToast', { count: sentCount }) });
  }
}

function BackgroundRefresh() {
  useUserRefresh();
  useSavedVenueDownload();
  useReceiptRecovery();
  return null;
}

/** Renders its children once the session, the account's data and the cache have been read. */
export function DataProvider({ children }) {
  const { apiUrl, tokenStorage } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [startup, setStartup] = useState({ isReady: false, error: null });

  useEffect(() => subscribeToDeviceState(), []);

  useEffect(() => {
    const started = runLifecycleStep(() =>
      startDataLayer({ apiUrl, tokenStorage, queryClient, onUploadProgress: showUploadProgress }),
    );
    started.then(
      () => setStartup({ isReady: true, error: null }),
      (error) => setStartup({ isReady: false, error }),
    );
    return () => {
      runLifecycleStep(() =>
        started.then(
          (stop) => stop(),
          () => {},
        ),
      );
    };
  }, [apiUrl, tokenStorage, queryClient]);

  // Unreadable lists or queue must not look empty, so the error boundary takes over.
  if (startup.error) throw startup.error;
  if (!startup.isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <BackgroundRefresh />
      {children}
    </QueryClientProvider>
  );
}
