import {cleanupAsync} from '@testing-library/react-native/pure';

// Testing Library's own hook yields to the event loop before it unmounts, so a closing sheet or a
// list's layout could update outside `act`. This hook must be registered before that one.
afterEach(cleanupAsync);
