import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { WorkerStackParamList } from '@/types/navigation';

/** To open a tab from a stacked screen: `navigate('Tabs', { screen: 'Job' }, { pop: true })`. */
export function useAppNavigation(): NavigationProp<WorkerStackParamList> {
  return useNavigation<NavigationProp<WorkerStackParamList>>();
}
