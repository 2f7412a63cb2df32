import {screen} from '@testing-library/react-native';

import {pressButton, renderScreen} from '../../../dev/testing';
import {DataExportScreen} from './DataExportScreen';

test('a failed download shows its cause and shares nothing', async () => {
  const {fakes} = await renderScreen(DataExportScreen, {role: 'owner'});
  fakes.fileSystem.setDownload('/organization/export', {status: 500});

  await pressButton('Download and share');

  expect(await screen.findByText(/went wrong on the server/)).toBeOnTheScreen();
  expect(fakes.share.shared).toEqual([]);
});
