import { registerRootComponent } from 'expo';
import { AppText } from '@/components/ui/AppText';
registerRootComponent(() => <AppText color="primary">Fieldhop</AppText>);
