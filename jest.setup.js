import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

import {onMissingKey} from './dev/onMissingKey';
import {clearTimersAfterTests} from './dev/testing/clearTimersAfterTests';
import {failOnConsoleOutput} from './dev/testing/failOnConsoleOutput';

clearTimersAfterTests();
failOnConsoleOutput();
setUpTests();

onMissingKey(message => {
  throw new Error(message);
});

// The default of one second expires on a busy machine while modules still load.
configure({asyncUtilTimeout: 10_000});
