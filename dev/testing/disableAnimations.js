import {Platform} from 'react-native';

// Makes Animated jump to each final value, as React Native does in UI tests. Otherwise a toast
// keeps rendering frames outside `act`. Animated reads the flag when it is first imported.
Object.defineProperty(Platform, 'isDisableAnimations', {value: true});
