import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';

const Stack = createNativeStackNavigator();

export const PREVIOUS_ROUTE_NAME = 'Previous';

function EmptyScreen() {
  return null;
}

/**
 * Shows `route` above a route named PREVIOUS_ROUTE_NAME. Navigating to a name
 * that `screens` lacks opens an empty screen, so a test needs no other feature.
 */
export function TestNavigator({navigationRef, route, screens}) {
  const [unhandledActions, setUnhandledActions] = useState([]);
  const routeNames = new Set([
    PREVIOUS_ROUTE_NAME,
    ...Object.keys(screens),
    ...unhandledActions.map(action => action.payload.name),
  ]);

  useEffect(() => {
    if (unhandledActions.length > 0) {
      navigationRef.dispatch(unhandledActions.at(-1));
    }
  }, [navigationRef, unhandledActions]);

  function handleUnhandledAction(action) {
    const name = action.payload?.name;
    if (name && !routeNames.has(name)) {
      setUnhandledActions(actions => [...actions, action]);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={{routes: [{name: PREVIOUS_ROUTE_NAME}, route]}}
      onUnhandledAction={handleUnhandledAction}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {[...routeNames].map(name => (
          <Stack.Screen
            key={name}
            name={name}
            component={screens[name] ?? EmptyScreen}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
