import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

import {clearTimersAfterTests} from './dev/clearTimersAfterTests';
import {onMissingKey} from './dev/onMissingKey';

clearTimersAfterTests();
setUpTests();

onMissingKey(message => {
  throw new Error(message);
});

// The default of one second expires on a busy machine while modules still load.
configure({asyncUtilTimeout: 10_000});
