export {usePagedQuery} from './cache/usePagedQuery';
export {useOrganizationTime, useToday} from './clock/useOrganizationTime';
export {useConnectivity} from './connectivity/connectivitySlice';
export {useDashboardFilters} from './dashboardFiltersSlice';
export {
  useQueueActions,
  useQueuedItems,
  useQueuedMutation,
  useQueuedRecords,
  useUnsentCount,
} from './queue/useQueue';
export {useReviewDraft} from './reviewDrafts/useReviewDraft';
export {
  useServerAddress,
  useSession,
  useSessionActions,
} from './session/useSession';
export {useStorageFailure} from './storageSlice';
export {StoreProvider} from './StoreProvider';
export {useFileDownload, useImageSource} from './useFiles';
