import { createNavigationContainerRef } from '@react-navigation/native';

import type { TabParamList, WorkerStackParamList } from '@/types/navigation';

/** For alerts, which navigate from outside any screen. */
export const navigationRef = createNavigationContainerRef<WorkerStackParamList & TabParamList>();
