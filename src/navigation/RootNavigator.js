import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showErrorToast} from '../components';
import {useSession, useStorageFailure} from '../store';
import {useNavigationTheme} from '../theme';
import {canOpenRoute} from '../utils/routeAccess';
import {ForbiddenScreen} from './ForbiddenScreen';
import {MainTabs} from './MainTabs';
import {stackRoutesByStatus} from './routes';
import {useAppLanguage} from './useAppLanguage';
import {useIncomingLinks} from './useIncomingLinks';

const Stack = createNativeStackNavigator();

export function RootNavigator({isRestart}) {
  const {t} = useTranslation('network');
  const {status, member} = useSession();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const [routeNames, setRouteNames] = useState([]);

  useAppLanguage();
  useIncomingLinks({navigationRef, routeNames, isRestart});
  useStorageFailure(() => showErrorToast(t('errors.storage_failed')));

  const readRouteNames = () =>
    setRouteNames(navigationRef.getRootState().routeNames);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={readRouteNames}
      onStateChange={readRouteNames}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {status === 'active' && (
          <Stack.Screen name="Tabs" component={MainTabs} />
        )}
        {stackRoutesByStatus[status].map(({name, component, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={
              canOpenRoute(name, member?.role) ? component : ForbiddenScreen
            }
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
